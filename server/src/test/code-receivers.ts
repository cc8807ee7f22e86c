/** Loopback servers that take the codes that `serve` sends. */
import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import type { AddressInfo, Server } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

export interface Receiver<Message> {
  url: string;
  received: Message[];
  close(): void;
}

async function hostOf(server: Server): Promise<string> {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

/** Wants a password, and turns down mail for `unknown@example.com` by name, as real ones do. */
export async function startMailServer(tls?: {
  key: Buffer;
  cert: Buffer;
}): Promise<Receiver<{ to: string; source: string }>> {
  const received: { to: string; source: string }[] = [];
  const smtp = new SMTPServer({
    ...(tls && { ...tls, secure: true }),
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onRcptTo: ({ address }, _, done) =>
      done(address === "unknown@example.com" ? new Error(`No mailbox ${address}`) : null),
    async onData(stream, { envelope }, done) {
      received.push({ to: envelope.rcptTo[0].address, source: await text(stream) });
      done();
    },
  });
  // A client that distrusts the certificate hangs up, which is no fault of this server's.
  smtp.on("error", () => {});
  const url = `${tls ? "smtps" : "smtp"}://app:p%40ss@${await hostOf(smtp.server)}`;
  return { url, received, close: () => smtp.close() };
}

interface GatewayCall {
  headers: IncomingHttpHeaders;
  body: string;
}

/** Answers 502 for a number that ends in 502. */
export async function startSmsGateway(): Promise<Receiver<GatewayCall>> {
  const received: GatewayCall[] = [];
  const server = createServer(async (request, response) => {
    const body = await text(request);
    received.push({ headers: request.headers, body });
    response.writeHead(JSON.parse(body).phone.endsWith("502") ? 502 : 204).end();
  });
  return { url: `http://${await hostOf(server)}/send`, received, close: () => server.close() };
}
