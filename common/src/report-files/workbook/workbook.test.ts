import { execFile, spawnSync } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { readXlsx } from "hucre/xlsx";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { appraiseReport } from "../../lease/index.ts";
import { ownedReport, reportWith, WORKED_MARKET, WORKED_PLAN } from "../../test/index.ts";
import { workbookBytes } from "./index.ts";

const hasLibreOffice = !spawnSync("soffice", ["--version"]).error;

const perSqm = (cents) => ({ cents, per: "sqmDay" });
const LEASE = { areaSqm: 4500, rent: perSqm(220), adrCents: 38_000, occupancy: 0.8 };

/** Each plan, and the rent in fen that a partner types over its own. */
const CASES = [
  ["the manual's lease", { ...WORKED_PLAN, vatShare: 0 }, 20_000_000],
  ["a lease on default costs", LEASE, 180],
  [
    "a loan, growth and a landlord's help",
    {
      ...LEASE,
      loanCents: 6e8,
      adrGrowth: 0.02,
      costGrowth: 0.03,
      contributionCents: 5e7,
      worksMonths: 6,
      rentFreeMonths: 9,
      rentAheadMonths: 6,
      leaseMonths: 175,
    },
    265,
  ],
  [
    "a takeover",
    {
      takeover: true,
      rooms: 90,
      upfrontCents: 65e7,
      refitCents: 5e7,
      rent: { cents: 144e6, per: "year" },
      loanCents: 2e8,
      loanRate: 0,
      loanMonths: 120,
    },
    100e6,
  ],
  ["a lease that never pays back", { ...LEASE, rent: perSqm(310) }, 900],
  [
    "rent-free until the target",
    { ...LEASE, upfrontCents: 2e8, paybackYears: 2, rentFreeMonths: 30, rentAheadMonths: 0 },
    500,
  ],
  ["no rent yet", { rooms: 80 }, 90],
  ["no month left", { ...LEASE, leaseMonths: 0 }, 100],
].map(([name, plan, cents], at) => ({
  name,
  at,
  language: at % 2 ? "zh" : "en",
  plan,
  changed: { ...plan, rent: { ...(plan.rent ?? perSqm(0)), cents } },
}));

const appraised = (plan) =>
  appraiseReport(ownedReport(reportWith(WORKED_MARKET, { sample: true }), { plan }));

function cellNamed({ namedRanges, sheets }, name) {
  const { range } = namedRanges.find((named) => named.name === name);
  const [, title, row] = /^'(.+)'!\$B\$(\d+)$/.exec(range);
  const sheet = sheets.findIndex((one) => one.name === title);
  return {
    file: `xl/worksheets/sheet${sheet + 1}.xml`,
    address: `B${row}`,
    value: sheets[sheet].rows[row - 1][1],
  };
}

/** Without its saved results, so that every figure is LibreOffice's own. */
async function uncalculated(bytes, rentYuan) {
  const files = unzipSync(bytes);
  const edit = (file, from, to) =>
    (files[file] = strToU8(strFromU8(files[file]).replace(from, to)));
  for (const file of Object.keys(files)) edit(file, /<\/f><v>[^<]*<\/v>/g, "</f>");
  if (rentYuan !== undefined) {
    const { file, address } = cellNamed(await readXlsx(bytes), "rentYuan");
    edit(
      file,
      new RegExp(`<c r="${address}"[^>/]*(/>|>.*?</c>)`),
      `<c r="${address}"><v>${rentYuan}</v></c>`,
    );
  }
  return zipSync(files);
}

describe.skipIf(!hasLibreOffice && !process.env.CI)(
  "LibreOffice recalculates the workbook",
  { timeout: 60_000 },
  () => {
    let folder;
    beforeAll(async () => {
      folder = await mkdtemp(join(tmpdir(), "hotel-invest-test-"));
      const files = [];
      for (const { at, language, plan, changed } of CASES) {
        const bytes = await workbookBytes(appraised(plan), language);
        for (const [file, rentYuan] of [
          [`${at}-before.xlsx`],
          [`${at}-after.xlsx`, changed.rent.cents / 100],
        ]) {
          await writeFile(join(folder, file), await uncalculated(bytes, rentYuan));
          files.push(file);
        }
      }
      const profile = `-env:UserInstallation=${pathToFileURL(join(folder, "profile"))}`;
      const convert = ["--headless", "--convert-to", "xlsx", "--outdir", "done"];
      await promisify(execFile)("soffice", [profile, ...convert, ...files], { cwd: folder });
    }, 180_000);
    afterAll(() => rm(folder, { recursive: true }));

    const recalculated = async (file) => readXlsx(await readFile(join(folder, "done", file)));

    async function expectTheAppsFigures(file, plan, language) {
      const [calculated, own] = [
        await recalculated(file),
        await readXlsx(await workbookBytes(appraised(plan), language)),
      ];
      const differing = [1, 2, 3].flatMap((sheet) =>
        own.sheets[sheet].rows.flatMap((row, line) =>
          row.flatMap((wanted, column) => {
            const got = calculated.sheets[sheet].rows[line]?.[column] ?? null;
            const isSame = got === wanted || (got !== null && Math.abs(got - wanted) < 1e-5);
            const isNote = sheet === 1 && column === 3;
            return isSame || isNote ? [] : { sheet, label: row[0], column, got, wanted };
          }),
        ),
      );
      expect(differing.slice(0, 5)).toEqual([]);

      const { walkAwayRentCents, paybackMonths, peakCashCents, years } =
        appraised(plan).appraisal.answer;
      const inYuan = (cents) => (cents === null ? "—" : cents / 100);
      expect(
        ["walkAwayRent", "paybackMonths", "peakCash"].map(
          (name) => cellNamed(calculated, name).value,
        ),
      ).toEqual([inYuan(walkAwayRentCents), paybackMonths ?? "—", inYuan(peakCashCents)]);
      const cumulative = calculated.sheets[2].rows.at(-2);
      for (const { year, cumulativeCashCents } of years)
        expect(cumulative[year]).toBeCloseTo(inYuan(cumulativeCashCents), 1);
    }

    test.each(CASES)(
      "$name, before and after the rent is changed in it",
      async ({ at, language, plan, changed }) => {
        await expectTheAppsFigures(`${at}-before.xlsx`, plan, language);
        await expectTheAppsFigures(`${at}-after.xlsx`, changed, language);
      },
    );

    test("to the manual's figures", async () => {
      const [before, after] = [
        await recalculated("0-before.xlsx"),
        await recalculated("0-after.xlsx"),
      ];
      expect(cellNamed(before, "walkAwayRent").value).toBe(1.58);
      expect(cellNamed(before, "paybackMonths").value).toBe(58);
      expect(cellNamed(after, "paybackMonths").value).toBeGreaterThan(60);
    });
  },
);
