/**
 * The API calls that the app may make. A call that isn't listed fails the app's type check, and a
 * line that no route serves fails the server's, in its features/index.ts.
 */
export type AppEndpoint =
  | "GET /articles/:id"
  | "GET /articles/headlines"
  | "POST /auth/code"
  | "POST /auth/passkey/challenge"
  | "POST /auth/passkey/verify"
  | "POST /auth/sign-out"
  | "POST /auth/verify"
  | "GET /brand-matches"
  | "GET /brand-segments"
  | "GET /brands"
  | "GET /brands/:id"
  | "GET /cities"
  | "GET /cities/:code/districts"
  | "GET /client-searches"
  | "POST /client-searches"
  | "GET /client-searches/:id"
  | "GET /client-searches/:id/companies"
  | "GET /conversations"
  | "POST /conversations"
  | "GET /conversations/:id"
  | "PUT /conversations/:id/block"
  | "GET /conversations/:id/messages"
  | "POST /conversations/:id/messages"
  | "POST /conversations/:id/read"
  | "GET /courses"
  | "GET /courses/:id"
  | "GET /entitlements"
  | "POST /entitlements/confirm"
  | "GET /entitlements/history"
  | "GET /entitlements/passes"
  | "POST /entitlements/restore"
  | "GET /events"
  | "GET /events/:id"
  | "GET /favourites"
  | "POST /favourites"
  | "DELETE /favourites/:targetType/:targetId"
  | "GET /favourites/keys"
  | "POST /geo/geocode"
  | "GET /geo/map"
  | "GET /indicators"
  | "GET /indicators/cities"
  | "GET /listings"
  | "POST /listings"
  | "DELETE /listings/:id"
  | "GET /listings/:id"
  | "PATCH /listings/:id"
  | "DELETE /listings/by-client-id/:clientId"
  | "GET /listings/map"
  | "GET /listings/mine"
  | "GET /mall-items"
  | "POST /mall-items"
  | "DELETE /mall-items/:id"
  | "GET /mall-items/:id"
  | "PUT /mall-items/:id"
  | "POST /mall-items/:id/withdraw"
  | "DELETE /me"
  | "GET /me"
  | "PATCH /me"
  | "GET /me/mall-items"
  | "GET /me/passkeys"
  | "POST /me/passkeys"
  | "DELETE /me/passkeys/:id"
  | "POST /me/passkeys/challenge"
  | "GET /me/unread"
  | "DELETE /memo-links/:id"
  | "GET /notices"
  | "DELETE /notices/:id"
  | "GET /ops-entries"
  | "POST /ops-entries"
  | "DELETE /ops-entries/:id"
  | "PUT /ops-entries/:id"
  | "GET /ops-entries/:id/analysis"
  | "GET /products"
  | "GET /progress"
  | "PUT /progress"
  | "GET /quotes"
  | "POST /quotes"
  | "POST /quotes/:id/close"
  | "GET /registrations"
  | "POST /registrations"
  | "DELETE /registrations/:eventId"
  | "POST /reports"
  | "GET /roi-scenarios"
  | "POST /roi-scenarios"
  | "PUT /roi-scenarios/:id"
  | "DELETE /roi-scenarios/:id"
  | "GET /service"
  | "GET /site-coverage"
  | "GET /site-reports"
  | "POST /site-reports"
  | "DELETE /site-reports/:id"
  | "GET /site-reports/:id"
  | "PATCH /site-reports/:id"
  | "PATCH /site-reports/:id/survey"
  | "GET /site-reports/:id/survey-photos"
  | "POST /site-reports/:id/copies"
  | "GET /site-reports/:id/links"
  | "POST /site-reports/:id/links"
  | "GET /site-reports/:id/newer-data"
  | "POST /uploads";

/** Any plain string could hold a slash, and would let `/a/ID/typo` pass for `/a/:id`. */
export type PathPart = string & { readonly encoded: true };

export const pathPart = (value: string): PathPart => encodeURIComponent(value) as PathPart;

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

type Filled<Path> = Path extends `${infer Head}:${string}/${infer Rest}`
  ? `${Head}${PathPart}/${Filled<Rest>}`
  : Path extends `${infer Head}:${string}`
    ? `${Head}${PathPart}`
    : Path;

type PathOf<Endpoint, M extends Method> = Endpoint extends `${M} ${infer Path}` ? Path : never;

/** A path that takes this method, as in `/listings/${pathPart(id)}`. */
export type ApiPath<M extends Method> = Filled<PathOf<AppEndpoint, M>>;

export type ApiCall<M extends Method = Method> = {
  [One in M]: { method: One; url: ApiPath<One> };
}[M];
