/** The manual's steps against the real programs: PostgreSQL, Caddy, PgBouncer and SMTP over TLS. */
import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { chmod, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { request } from "node:https";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { apiClient } from "../../test/client.ts";
import { startMailServer } from "../../test/code-receivers.ts";
import { runCommand, startServerProcess } from "../../test/process.ts";
import { startTestServer } from "../../test/server.ts";
import { faultsInBooks } from "./test/books.ts";
import { clusterOwner, freePort, hasPrograms, startCluster } from "./test/cluster.ts";
import { manualBlocks, MANUALS_DATA_DIR, runAsOperator } from "./test/manual.ts";
import { stockMarket } from "./test/market.ts";
import { createWorld, makeAll } from "./test/world.ts";

const PATIENCE = { timeout: 50_000, interval: 200 };

describe.runIf(hasPrograms("initdb", "caddy", "pgbouncer", "openssl"))("going live", () => {
  let cluster, scratch, cert, mail;
  const shell = (script, env) => runAsOperator(script, scratch, { ...cluster.env, ...env });

  beforeAll(async () => {
    scratch = await mkdtemp(join(tmpdir(), "hotel-invest-live-"));
    await chmod(scratch, 0o755);
    cluster = await startCluster();
    const selfSigned = `req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=localhost
      -addext subjectAltName=DNS:localhost,IP:127.0.0.1`;
    execFileSync("openssl", selfSigned.split(/\s+/), { cwd: scratch, stdio: "ignore" });
    cert = await readFile(join(scratch, "cert.pem"));
    mail = await startMailServer({ cert, key: await readFile(join(scratch, "key.pem")) });
  });
  afterAll(async () => {
    mail.close();
    await cluster.remove().finally(() => rm(scratch, { recursive: true }));
  });

  function keepRunning(program, args, options) {
    const child = spawn(program, args, { cwd: scratch, stdio: "ignore", ...options });
    onTestFinished(() => void child.kill("SIGKILL"));
  }

  async function startCaddy(origin, serverPort) {
    const [site] = await manualBlocks("## HTTPS");
    const local = site
      .replace("invest.example.com {", `${origin} {\nbind 127.0.0.1\ntls cert.pem key.pem`)
      .replace(":3000\n", `:${serverPort}\n`);
    await writeFile(join(scratch, "Caddyfile"), `{\nadmin off\nauto_https off\n}\n${local}`);
    keepRunning("caddy", ["run"], { env: { PATH: process.env.PATH, HOME: scratch } });
  }

  test("the manual leads from an empty PostgreSQL to an operator signed in over HTTPS", async () => {
    const [port, origin] = [await freePort(), `https://localhost:${await freePort()}`];
    const [steps] = await manualBlocks("# Going live");
    const serving = shell(
      steps
        .replace("--port 3000", `--port ${port}`)
        .replace("https://invest.example.com", origin)
        .replace("smtps://USER:PASSWORD@smtp.example.com", mail.url)
        .replaceAll(MANUALS_DATA_DIR, join(scratch, "files")),
      { NODE_EXTRA_CA_CERTS: join(scratch, "cert.pem") },
    );
    onTestFinished(async () => void (serving.child.kill() && (await serving)));
    await startCaddy(origin, port);

    async function call(path, { body, ...headers } = {}) {
      const sent = request(`${origin}/api${path}`, {
        ...{ ca: cert, family: 4, method: body ? "POST" : "GET" },
        headers: { "content-type": "application/json", ...headers },
      });
      const [reply] = await once(sent.end(JSON.stringify(body)), "response");
      return { status: reply.statusCode, headers: reply.headers, body: await json(reply) };
    }
    const service = await Promise.race([serving, vi.waitFor(() => call("/service"), PATIENCE)]);
    expect(service.body).toMatchObject({ mode: "live", signIn: { email: true, passkey: true } });
    expect(service.headers).toHaveProperty("strict-transport-security");

    const email = "you@example.com";
    await call("/auth/code", { body: { email } });
    const [, code] = /code is (\d{6})/.exec(mail.received[0].source);
    const { token } = (await call("/auth/verify", { body: { email, code } })).body;
    expect((await call("/admin/users", { authorization: `Bearer ${token}` })).status).toBe(200);
  }, 120_000);

  test("no code goes to a mail server whose certificate isn't trusted", async () => {
    const storage = { databaseUrl: cluster.urlOf("hotel"), dataDir: scratch };
    const env = { SMTP_URL: mail.url, MAIL_FROM: "codes@example.com" };
    const { url, stop } = await startServerProcess(storage, ["serve"], env);
    onTestFinished(() => stop());
    const { body } = await apiClient(url).post("/auth/code", { email: "li@example.com" });
    expect([body.code, mail.received.length]).toEqual(["code_not_sent", 1]);
  });

  test("a database that can't be used is refused in one line", async () => {
    await shell("sudo -u postgres createdb not_ours");
    for (const [databaseUrl, cause] of [
      [cluster.urlOf("not_ours"), "permission denied"],
      [cluster.urlOf("missing"), "does not exist"],
      [cluster.urlOf("hotel").replace("PASSWORD", "wrong"), "password authentication failed"],
    ]) {
      const { code, stderr } = await runCommand({ databaseUrl, dataDir: scratch }, ["serve"]);
      expect([code, stderr.trim().split("\n")]).toEqual([1, [expect.stringContaining(cause)]]);
    }
  });

  test("it migrates, imports and sells through PgBouncer's transaction pool", async () => {
    const port = await freePort();
    await shell("sudo -u postgres createdb --owner=hotel pooled");
    await writeFile(join(scratch, "users.txt"), '"hotel" "PASSWORD"\n');
    const settings = [
      ...["[databases]", `pooled = host=127.0.0.1 port=${cluster.port}`, "[pgbouncer]"],
      ...["listen_addr = 127.0.0.1", `listen_port = ${port}`, "unix_socket_dir ="],
      ...["auth_type = scram-sha-256", "auth_file = users.txt"],
      ...["pool_mode = transaction", "server_round_robin = 1"],
    ];
    await writeFile(join(scratch, "pgbouncer.ini"), `${settings.join("\n")}\n`);
    keepRunning("pgbouncer", ["pgbouncer.ini"], clusterOwner());
    const databaseUrl = `postgres://hotel:PASSWORD@127.0.0.1:${port}/pooled`;
    await vi.waitFor(() => shell(`pg_isready -d ${databaseUrl}`), PATIENCE);

    const storage = { databaseUrl, dataDir: join(scratch, "pooled"), remove() {} };
    const servers = await Promise.all([0, 1].map(() => startTestServer({ storage })));
    for (const server of servers) onTestFinished(server.stop);
    await stockMarket(servers[0].db);
    for (const server of servers) {
      const world = await createWorld(server);
      await expect(makeAll(world)).resolves.toContain(world.owner.id);
    }
    expect(await faultsInBooks(servers[0].db)).toEqual([]);
  }, 120_000);
});
