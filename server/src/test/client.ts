/** Calls the API over HTTP, as a guest or as someone. */
export interface Reply<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

type Send = <Body>(path: string, body?: unknown, headers?: object) => Promise<Reply<Body>>;
export type Client = Record<"get" | "post" | "put" | "patch" | "delete", Send>;

/** Paths follow /api. A `Uint8Array` body is sent as it is, and anything else as JSON. */
export function apiClient(serverUrl: string, token?: string): Client {
  const send =
    (method: string): Send =>
    async (path, body, headers) => {
      const raw = body instanceof Uint8Array;
      const response = await fetch(`${serverUrl}/api${path}`, {
        method,
        body: raw ? new Uint8Array(body) : JSON.stringify(body),
        headers: {
          "content-type": raw ? "application/octet-stream" : "application/json",
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const isJson = response.headers.get("content-type")?.includes("json");
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
      };
    };
  return {
    get: send("GET"),
    post: send("POST"),
    put: send("PUT"),
    patch: send("PATCH"),
    delete: send("DELETE"),
  };
}
