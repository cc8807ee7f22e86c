import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";
import { Refusal } from "../refusal.ts";

export interface Listener {
  url: string;
  port: number;
  /** Lets requests in flight finish, for up to ten seconds. */
  close(): Promise<void>;
}

/** A large video on a slow line takes hours, so a body is cut off for stalling and not for being slow. */
const LONGEST_REQUEST_MS = 12 * 3_600_000;
const LONGEST_STALL_MS = 120_000;

export async function listen(
  app: Hono,
  host: string,
  wantedPort: number,
  stallMs = LONGEST_STALL_MS,
): Promise<Listener> {
  const server = createServer({ requestTimeout: LONGEST_REQUEST_MS }, (request, response) =>
    response.setTimeout(stallMs, () => {
      const isWorkingOnReply = request.complete && !response.headersSent;
      if (!isWorkingOnReply) request.socket.destroy();
    }),
  ).on("request", getRequestListener(app.fetch));
  await once(server.listen(wantedPort, host), "listening").catch((error: Error) => {
    throw new Refusal(`Can't listen on port ${wantedPort} (${error.message}). Try another --port.`);
  });
  const { port } = server.address() as AddressInfo;
  async function close(): Promise<void> {
    const sweep = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), 10_000);
    await once(server.close(), "close");
    clearInterval(sweep);
    clearTimeout(deadline);
  }
  return { url: `http://${host}:${port}`, port, close };
}
