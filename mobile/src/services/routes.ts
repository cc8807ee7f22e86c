/** Every screen's path. The router accepts only these, and a test matches them to the files in app/. */
import type { UnknownInputParams } from "expo-router";

interface WithId<Path> {
  pathname: Path;
  params: UnknownInputParams & { id: string };
}

const withId =
  <Path extends string>(pathname: Path) =>
  (id: string, params?: UnknownInputParams): WithId<Path> => ({
    pathname,
    params: { ...params, id },
  });

export const ROUTES = {
  home: "/",
  academy: "/academy",
  course: withId("/academy/[id]"),
  brandMatch: "/brand-match",
  brands: "/brands",
  brand: withId("/brands/[id]"),
  chat: withId("/chat/[id]"),
  cityTable: "/city-table",
  clients: "/clients",
  clientSearch: withId("/clients/[id]"),
  creditHistory: "/credit-history",
  evaluate: "/evaluate",
  evaluateSite: "/evaluate/site",
  events: "/events",
  event: withId("/events/[id]"),
  favourites: "/favourites",
  industry: "/industry",
  listing: withId("/listing/[id]"),
  listings: "/listings",
  mall: "/mall",
  mallItem: withId("/mall/[id]"),
  me: "/me",
  membership: "/membership",
  messages: "/messages",
  myListings: "/my-listings",
  myShop: "/my-shop",
  myShopItem: "/my-shop/item",
  news: "/news",
  article: withId("/news/[id]"),
  operations: "/operations",
  operationsEntry: withId("/operations/[id]"),
  operationsEdit: withId("/operations/[id]/edit"),
  operationsNew: "/operations/new",
  profile: "/profile",
  publish: "/publish",
  reports: "/reports",
  report: withId("/reports/[id]"),
  reportAgain: withId("/reports/[id]/again"),
  reportChanges: withId("/reports/[id]/changes"),
  reportForecast: withId("/reports/[id]/forecast"),
  reportIndicators: withId("/reports/[id]/indicators"),
  reportMap: withId("/reports/[id]/map"),
  reportPlan: withId("/reports/[id]/plan"),
  survey: withId("/reports/[id]/survey"),
  surveyRival: withId("/reports/[id]/rival"),
  reportsCompare: "/reports/compare",
  roi: "/roi",
  scenarios: "/scenarios",
  settings: "/settings",
  signIn: "/sign-in",
} as const;

type Route = (typeof ROUTES)[keyof typeof ROUTES];
type FixedPath = Extract<Route, string>;

declare module "expo-router" {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- the router reads its paths from here
  namespace ExpoRouter {
    interface __routes {
      href:
        | FixedPath
        | { pathname: FixedPath; params?: UnknownInputParams }
        | ReturnType<Exclude<Route, string>>;
    }
  }
}
