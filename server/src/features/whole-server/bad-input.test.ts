/** FUZZ_ROUNDS raises the number of rounds, each of which has its own seed and accounts. */
import fc from "fast-check";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../test/server.ts";
import { ACCESS_TABLE } from "./test/access-table.ts";
import { callFor, routeName } from "./test/examples.ts";
import { stockMarket } from "./test/market.ts";
import { oddRequests } from "./test/odd-requests.ts";
import { createWorld, makeAll } from "./test/world.ts";

const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 1);
const REQUESTS_A_ROUND = 20;
const HANG_MS = 15_000;

const server = await startTestServer();
afterAll(server.stop);
await stockMarket(server.db);
const othersIds = (await makeAll(await createWorld(server))).map(String);

const specs = server.services.features.flatMap(({ routes }) => routes.map(({ spec }) => spec));
const takesInput = (spec) => spec.params || spec.query || spec.body || spec.upload;
const cases = ACCESS_TABLE.map(([route, , example]) => ({
  route,
  example,
  spec: specs.find((spec) => routeName(spec) === route),
})).filter(({ spec }) => takesInput(spec));

const tally = { sent: 0, accepted: 0 };

/** Gives the reply's JSON if the request was accepted. */
async function attempt({ token }, method, { path, headers, body }, faults) {
  const request = `${method} ${path.slice(0, 300)} ${JSON.stringify(headers)} ${String(body).slice(0, 900)}`;
  const response = await fetch(`${server.url}/api${path}`, {
    method,
    body,
    headers: { authorization: `Bearer ${token}`, ...headers },
    signal: AbortSignal.timeout(HANG_MS),
  }).catch((cause) => Promise.reject(new Error(`No reply to ${request}`, { cause })));
  const text = await response.text();
  // Nothing runs beside these requests, so a broken foreign key is a missing check.
  if (response.status >= 500 || text.includes("deleted_meanwhile")) {
    faults.push(`${response.status} for ${request}`);
  }
  const isJson = response.headers.get("content-type")?.includes("json");
  return response.ok && (isJson ? JSON.parse(text) : {});
}

/** What was stored must also be readable: in its lists, and by its id. */
async function readBack(caller, spec, id, faults) {
  const collection = spec.path.replace(/\/:.*/, "");
  for (const { method, path } of specs) {
    if (method !== "get" || !path.startsWith(collection)) continue;
    await attempt(caller, "GET", { path: path.replace(":id", id) }, faults);
  }
}

test.each(cases)(
  "$route gives no 500 and doesn't hang",
  async ({ route, spec, example }) => {
    const faults = [];
    for (let round = 0; round < ROUNDS; round++) {
      const world = await createWorld(server);
      const caller = spec.access === "operator" ? world.operator : world.owner;
      const call = await callFor(world, route, example);
      const requests = fc.noBias(oddRequests(spec, call, [caller.id, ...othersIds]));
      const seed = round * 1000 + cases.findIndex((other) => other.spec === spec);
      for (const request of fc.sample(requests, { seed, numRuns: REQUESTS_A_ROUND })) {
        const reply = await attempt(caller, spec.method.toUpperCase(), request, faults);
        tally.sent++;
        if (reply) tally.accepted++;
        if (reply.id && spec.body) await readBack(caller, spec, reply.id, faults);
      }
    }
    expect(faults.slice(0, 5)).toEqual([]);
  },
  60_000 * ROUNDS,
);

test("many of those requests got past validation, and none changed a prototype", () => {
  expect(tally.accepted / tally.sent).toBeGreaterThan(0.2);
  expect({}.polluted).toBeUndefined();
  console.log(tally);
});
