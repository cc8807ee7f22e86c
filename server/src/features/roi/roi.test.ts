import type { Page } from "@hotel-invest/common";
import type { RoiScenario } from "@hotel-invest/common/roi";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../test/server.ts";

const server = await startTestServer();
afterAll(server.stop);

const inputs = {
  rooms: 100,
  adrCents: 300_00,
  occupancy: 0.8,
  otherIncomeCents: 0,
  rentCents: 500_000_00,
  franchiseCents: 0,
  staffCents: 0,
  energyCents: 0,
  otherCostCents: 0,
  upfrontCents: 10_000_000_00,
};

test("the server works the result out, whatever result is sent", async () => {
  const user = await server.signUp();
  const result = { monthlyProfitCents: 1 };
  expect(await user.post("/roi-scenarios", { inputs, result })).toMatchObject({
    status: 201,
    body: { inputs, result: { monthlyRevenueCents: 720_000_00, monthlyProfitCents: 220_000_00 } },
  });
  const loss = await user.post<RoiScenario>("/roi-scenarios", {
    inputs: { ...inputs, occupancy: 0 },
  });
  expect(loss.body.result.paybackMonths).toBeNull();
});

test("bad input names its fields, and a guest cannot save", async () => {
  const user = await server.signUp();
  const bad = { inputs: { ...inputs, occupancy: 80, upfrontCents: 0 } };
  expect((await user.post("/roi-scenarios", bad)).body).toMatchObject({
    fields: {
      "inputs.occupancy": expect.stringMatching(/between 0 and 1/),
      "inputs.upfrontCents": expect.stringMatching(/more than 0/),
    },
  });
  expect((await server.guest.post("/roi-scenarios", { inputs })).status).toBe(401);
});

test("only its owner lists or deletes a scenario", async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { body } = await owner.post<RoiScenario>("/roi-scenarios", { name: "外滩", inputs });
  const listed = async (user = owner) =>
    (await user.get<Page<RoiScenario>>("/roi-scenarios")).body.items;

  expect(await listed(other)).toEqual([]);
  expect((await other.delete(`/roi-scenarios/${body.id}`)).status).toBe(404);
  expect(await listed()).toEqual([body]);
  expect((await owner.delete(`/roi-scenarios/${body.id}`)).status).toBe(204);
  expect(await listed()).toEqual([]);
});
