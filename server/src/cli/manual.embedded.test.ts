/** Keeps the manual's links working, and its lists of routes, settings and columns true to the code. */
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { PRODUCTS } from "@hotel-invest/common/accounts";
import { MATCH_WEIGHTS } from "@hotel-invest/common/brands";
import { expect, test } from "vitest";
import { features } from "../features/index.ts";
import { TABLE_SPECS } from "../importer/tables/index.ts";
import { commands } from "./commands.ts";
import { liveSchema } from "./environment.ts";

const ROOT = new URL("../../../", import.meta.url);
const MANUAL = readdirSync(new URL("docs", ROOT))
  .filter((name) => name.endsWith(".md"))
  .map((name) => `docs/${name}`)
  .concat("README.md");

const read = (page: string | URL) => readFileSync(new URL(page, ROOT), "utf8");
const found = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(([, part]) => part);
const wholeManual = MANUAL.map(read).join("\n");

const anchorsOf = (page: URL) =>
  found(read(page), /^#+ (.+)$/gm)
    .map((heading) => heading.toLowerCase().replace(/[^\p{L}\d _-]/gu, ""))
    .map((heading) => `#${heading.replaceAll(" ", "-")}`);

/** The cells of the first table under a heading, without its header. */
function tableRows(page: string, heading: string) {
  const [table] = found(read(page).split(`## ${heading}\n`)[1], /((?:^\|.*\n)+)/gm);
  const lines = table.replaceAll("`", "").trim().split("\n").slice(2);
  return lines.map((line) => found(line, /\|\s*([^|]*?)\s*(?=\|)/g));
}

test.each([...MANUAL, "CHANGELOG.md"])("the links of %s lead somewhere", (page) => {
  const broken = found(read(page), /\]\((?!https?:)([^)]+)\)/g).filter((link) => {
    const target = new URL(link, new URL(page, ROOT));
    if (!existsSync(target)) return true;
    return target.hash !== "" && !anchorsOf(target).includes(decodeURI(target.hash));
  });
  expect(broken).toEqual([]);
});

test("the source paths that it names exist", () => {
  const paths = found(wholeManual, /`((?:common|server|mobile|admin|e2e|bench)\/[a-z\d./-]*)`/g);
  expect(paths).not.toEqual([]);
  expect(paths.filter((path) => !existsSync(new URL(path, ROOT)))).toEqual([]);
});

test("the calls that it names are served", () => {
  const served = features
    .flatMap(({ routes }) => routes)
    .map(({ spec: { method, path } }) => `${method.toUpperCase()} ${path}`);
  const named = found(wholeManual, /`((?:GET|POST|PUT|PATCH|DELETE) \/[^`? ]+)/g);
  expect(named).not.toEqual([]);
  expect(named.filter((call) => !served.includes(call.replace(" /api/", " /")))).toEqual([]);
});

test("it names every setting, and every option of a command", () => {
  const words = new Set(wholeManual.split(/[^\w-]+/));
  const flags = commands.flatMap(({ options }) => options.map(({ long }) => long!));
  expect([...Object.keys(liveSchema.shape), ...flags].filter((name) => !words.has(name))).toEqual(
    [],
  );
});

test("its import tables have the importer's columns, with the required ones in bold", () => {
  const listed = Object.fromEntries(tableRows("docs/importing.md", "Tables"));
  expect(Object.keys(listed)).toEqual(Object.keys(TABLE_SPECS));
  for (const [table, { fields }] of Object.entries(TABLE_SPECS)) {
    const text = listed[table]
      .replace("**hotel,", "**hotel_name, hotel_id,")
      .replace("lng, lat", "lng, lat, location, lat_lng");
    const bold = found(text, /\*\*(.+?)\*\*/g).join();
    const missing = Object.values(fields)
      .filter(({ name, required }) => !(required ? bold : text).split(/\W+/).includes(name))
      .map(({ name }) => name);
    expect.soft(missing, table).toEqual([]);
  }
});

test("its products have their starting prices", () => {
  const listed = tableRows("docs/accounts.md", "Products");
  expect(listed.map(([id, , price]) => [id, 100 * Number(price.replace(/[¥,]/g, ""))])).toEqual(
    Object.entries(PRODUCTS).map(([id, { listPriceCents }]) => [id, listPriceCents]),
  );
});

test("its brand match has the points that are given", () => {
  const listed = tableRows("docs/tools.md", "Brands");
  expect(listed.map(([part, points]) => [part.toLowerCase(), Number(points)])).toEqual(
    Object.entries(MATCH_WEIGHTS),
  );
});
