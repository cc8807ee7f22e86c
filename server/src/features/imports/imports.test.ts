import { readdir, utimes } from "node:fs/promises";
import { join } from "node:path";
import { beforeAll, expect, test } from "vitest";
import { useImports } from "../../test/imports.ts";
import { importsFeature } from "./imports.feature.ts";

const { server } = useImports();
let operator;
beforeAll(async () => void (operator = await server().signUp({ operator: true })));

const hotels = (count: number) =>
  [
    "酒店名称,经度,纬度,大床价",
    ...Array.from({ length: count }, (_, n) => `店${n},121.47,31.23,300`),
  ].join("\n");
const upload = async (text: string) =>
  (await operator.post("/admin/import-files?name=../清单.csv", Buffer.from(text))).body.id;
const run = (fileId: string, options = {}) =>
  operator.post("/admin/imports", { fileId, table: "hotels", datum: "gcj02", ...options });
const shanghai = async () => (await operator.get("/admin/coverage?q=shanghai")).body.items;

test("a file is outlined, previewed, imported and taken back", async () => {
  const fileId = await upload(hotels(20));
  const { body: outline } = await operator.get(`/admin/import-files/${fileId}?table=hotels`);
  expect(outline.firstRows).toHaveLength(5);
  expect(outline.fields.filter(({ column }) => column !== null).map(({ name }) => name)).toEqual([
    "name",
    "lng",
    "lat",
  ]);

  const options = { columns: { list_price: "#4" }, asOf: "2026-03", source: "调研" };
  expect((await run(fileId, { ...options, dryRun: true })).body).toMatchObject({
    outcome: "previewed",
    totals: { added: 20 },
  });
  expect(await shanghai()).toMatchObject([{ covered: false, openHotels: 0 }]);
  const { importId } = (await run(fileId, options)).body;
  expect(await shanghai()).toMatchObject([
    { covered: true, openHotels: 20, latest: { hotels: "2026-03" } },
  ]);
  expect((await run(fileId, options)).status).toBe(404);

  const later = (await run(await upload(hotels(21)))).body.importId;
  expect((await operator.get("/admin/imports")).body.items).toMatchObject([
    { id: later, canUndo: true, added: 1 },
    { id: importId, canUndo: false, source: "调研", ranBy: operator.email },
  ]);
  expect((await operator.post(`/admin/imports/${importId}/undo`, {})).status).toBe(409);
  expect((await operator.post(`/admin/imports/${later}/undo`, {})).status).toBe(204);
  expect(await shanghai()).toMatchObject([{ openHotels: 20 }]);
});

test("a refusal comes in the operator's language", async () => {
  const body = { fileId: await upload(hotels(1)), table: "hotels" };
  const reply = await operator.post("/admin/imports", body, { "accept-language": "zh-CN" });
  expect([reply.status, reply.body.message]).toEqual([
    422,
    expect.stringContaining("请选择坐标系"),
  ]);
});

test("skipped rows and templates can be downloaded, by operators only", async () => {
  const fileId = await upload(`${hotels(1)}\n东京,139.69,35.68,300`);
  await run(fileId, { skipBadRows: true });
  const user = await server().signUp();
  for (const [path, text] of [
    [`/admin/import-files/${fileId}/skipped`, "东京"],
    ["/admin/import-templates/costs", "营业收入"],
  ]) {
    expect((await operator.get(path)).body.toString()).toMatch(new RegExp(`^\ufeff[^]*${text}`));
    expect((await user.get(path)).status).toBe(403);
  }
});

test("imports that start together take turns, and the server answers from its database meanwhile", async () => {
  const fileIds = [await upload(hotels(4000)), await upload(hotels(4001))];
  let running = true;
  const both = Promise.all(fileIds.map((fileId) => run(fileId))).finally(() => (running = false));
  let answers = 0;
  while (running) if ((await server().guest.get("/health")).status === 200) answers++;
  expect(answers).toBeGreaterThan(5);
  expect((await both).reduce((sum, { body }) => sum + body.totals.added, 0)).toBe(4001);
  expect(await shanghai()).toMatchObject([{ openHotels: 4001 }]);
});

test("hotels are found by words of their name, a source's id or their number", async () => {
  await run(
    await upload("id,name,lng,lat\nA7,汉庭酒店(外滩店),121.47,31.23\nA8,100%酒店,121.48,31.23"),
  );
  const find = async (q: string) =>
    (await operator.get(`/admin/hotels?q=${encodeURIComponent(q)}`)).body.items;
  const found = await find("汉庭 外滩");
  expect(found).toMatchObject([{ status: "open", sourceIds: [{ source: "清单", id: "A7" }] }]);
  for (const search of ["A7", `#${found[0].id}`]) expect(await find(search)).toEqual(found);
  expect(await find("%")).toMatchObject([{ name: "100%酒店" }]);
});

test("an upload goes after its day, with no further upload", async () => {
  const [old, fresh] = [await upload(hotels(1)), await upload(hotels(2))];
  const folder = join(server().storage.dataDir, "import-files");
  await utimes(join(folder, old), 0, new Date(Date.now() - 25 * 3_600_000));
  await importsFeature.sweep(server().services);
  expect((await readdir(folder)).filter((id) => [old, fresh].includes(id))).toEqual([fresh]);
});

test("the console is never told of a flag, or of a field by its name on the command line", async () => {
  const replies = [
    await run(await upload("名称,地址\n甲,乙")),
    await run(await upload(hotels(1)), { datum: undefined }),
    await run(await upload("name,lng,lat,价格,价格\n甲,121.47,31.23,1,2")),
    await run(await upload("月份,备注\n2024-01,无"), { table: "hotel_months" }),
    await run(await upload("name,lng,lat,人数\n甲,121.47,31.23,100-499"), { table: "companies" }),
    await run(await upload(hotels(1))),
  ];
  for (const { body } of replies) {
    const said =
      body.message ??
      [...body.notes, ...body.faults.map(({ cause }) => cause)].map(({ en }) => en).join();
    expect(said).toMatch(/^(?!.*(--|[a-z]_[a-z])).+$/);
  }
});
