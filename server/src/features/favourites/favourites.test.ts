import { randomUUID } from "node:crypto";
import type { Page } from "@hotel-invest/common";
import type { Favourite } from "@hotel-invest/common/favourites";
import { afterAll, beforeAll, expect, test } from "vitest";
import { brands } from "../../market/market.table.ts";
import { liveListing, submitListing, TRANSFER } from "../../test/listings.ts";
import { startTestServer, type TestServer, type TestUser } from "../../test/server.ts";
import { courses } from "../academy/academy.table.ts";
import { clientResults } from "../clients/clients.table.ts";

let server: TestServer, operator: TestUser;
beforeAll(async () => {
  server = await startTestServer();
  operator = await server.signUp({ operator: true });
});
afterAll(() => server.stop());

const add = async (user: TestUser, targetType: string, targetId: string) =>
  (await user.post("/favourites", { targetType, targetId })).status;
const list = async (user: TestUser, path = "") =>
  (await user.get<Page<Favourite>>(`/favourites${path}`)).body.items;

async function findCompany({ id: userId }: TestUser, companyId: number) {
  const searchId = randomUUID();
  const place = { lat: 31, lng: 121, cityCode: "310000" };
  const result = { searchId, ordinal: 0, userId, companyId, name: "示例科技", ...place };
  await server.db.insert(clientResults).values(result);
  return searchId;
}

test("all four kinds can be added once, listed by name and removed", async () => {
  const user = await server.signUp();
  const listing = await liveListing(operator, operator);
  const [brand] = await server.db
    .insert(brands)
    .values({ name: "示例品牌", tier: "midscale", segment: "business", rank: 1 })
    .returning();
  const [course] = await server.db
    .insert(courses)
    .values({ title: "选址入门", stage: "invest" })
    .returning();
  const searchId = await findCompany(user, 7);
  const targets = { listing: listing.id, brand: brand.id, course: course.id, company: "7" };
  for (const [type, id] of [...Object.entries(targets), ["brand", brand.id.toUpperCase()]]) {
    expect(await add(user, type, id)).toBe(204);
  }
  expect((await list(user)).map(({ title, openId }) => [title, openId])).toEqual([
    ["示例科技", searchId],
    ["选址入门", course.id],
    ["示例品牌", brand.id],
    [TRANSFER.title, listing.id],
  ]);
  await user.delete("/favourites/company/7");
  expect(await list(user, "/keys")).toHaveLength(3);
  expect(await list(user, "?targetType=brand")).toHaveLength(1);
  expect(await list(operator)).toEqual([]);
});

test("a favourite shows nothing that its user may not see", async () => {
  const user = await server.signUp();
  await findCompany(operator, 8);
  expect(await add(user, "company", "8")).toBe(404);
  expect(await add(user, "company", randomUUID())).toBe(404);
  expect(await add(user, "brand", "8")).toBe(404);
  expect(await add(user, "listing", (await submitListing(operator)).id)).toBe(404);

  const { id } = await liveListing(operator, operator);
  await add(user, "listing", id);
  await operator.patch(`/listings/${id}`, { title: "没有人审核过的标题" });
  expect(await list(user)).toMatchObject([{ targetId: id, title: null, openId: null }]);
});
