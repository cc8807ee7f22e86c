/** An HTTPS front for a backend, with a certificate made for the occasion. */
import { execSync } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { createServer } from "node:https";
import type { AddressInfo } from "node:net";

export async function startHttpsProxy(backendUrl: string) {
  const pem = execSync("openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout -", {
    stdio: "pipe",
  });
  /** Paths that are answered from here, as if a new release had changed them. */
  const replaced = new Map<string, { type: string; body: string }>();
  const server = createServer({ key: pem, cert: pem }, (asked, reply) => {
    const file = replaced.get(asked.url!.split("?")[0]);
    if (file) return reply.writeHead(200, { "Content-Type": file.type }).end(file.body);
    const passed = request(backendUrl + asked.url, {
      method: asked.method,
      headers: asked.headers,
    });
    passed.on("response", (answer) =>
      answer.pipe(reply.writeHead(answer.statusCode!, answer.headers)),
    );
    asked.pipe(passed).on("error", () => reply.destroy());
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `https://localhost:${(server.address() as AddressInfo).port}`,
    replaced,
    stop: () => server.close().closeAllConnections(),
  };
}
