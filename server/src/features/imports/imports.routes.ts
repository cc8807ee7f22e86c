import { readFile } from "node:fs/promises";
import {
  areaCodeSchema,
  idParamsSchema,
  LANGUAGES,
  pageQuerySchema,
  pageSchema,
  queryNumber,
  textSchema,
} from "@hotel-invest/common";
import {
  cityCoverageSchema,
  fileOutlineSchema,
  importOptionsSchema,
  importRecordSchema,
  importRequestSchema,
  importSummarySchema,
  marketTableSchema,
  MAX_CONSOLE_FILE_MB,
  storedHotelSchema,
} from "@hotel-invest/common/market";
import { z } from "zod";
import { ApiError, found } from "../../http/errors.ts";
import { wholeList } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import { outlineFile } from "../../importer/inputs.ts";
import { runImport } from "../../importer/run-import.ts";
import { importTemplate } from "../../importer/templates.ts";
import { MarketRefusal } from "../../market/store/refusal.ts";
import { setHotelsComplete } from "../../market/store/complete-cities.ts";
import { undoImport } from "../../market/store/undo.ts";
import { cityCoverage, listImports } from "./history.service.ts";
import { listHotels } from "./hotels.service.ts";
import { discardUpload, keepUpload, skippedRowsPath, uploadedFile } from "./uploads.service.ts";

export const refuseWith =
  (status: 409 | 422) =>
  (error: unknown): never => {
    throw error instanceof MarketRefusal ? new ApiError(status, error.code, error.wording) : error;
  };

const download = (name: string, content: string): Response =>
  new Response(content, {
    headers: {
      "content-type": name.endsWith(".csv") ? "text/csv; charset=utf-8" : "application/geo+json",
      "content-disposition": `attachment; filename="${name}"`,
      "cache-control": "no-store",
    },
  });

const upload = route(
  {
    method: "post",
    path: "/admin/import-files",
    summary: "Upload a file to import; it is kept for a day",
    access: "operator",
    query: z.object({ name: textSchema(1, 200) }),
    upload: { maxBytes: MAX_CONSOLE_FILE_MB * 2 ** 20 },
    reply: idParamsSchema,
    status: 201,
  },
  async ({ query, http }, { config }) => ({
    id: await keepUpload(config.dataDir, query.name, http.req.raw.body ?? []),
  }),
);

const outline = route(
  {
    method: "get",
    path: "/admin/import-files/:id",
    summary: "An uploaded file's columns and first rows, and the fields recognised in it",
    access: "operator",
    params: idParamsSchema,
    query: importOptionsSchema.pick({ table: true, sheet: true }),
    reply: fileOutlineSchema,
  },
  async ({ params, query }, { config }) =>
    outlineFile(await uploadedFile(config.dataDir, params.id), query).catch(refuseWith(422)),
);

const skippedRows = route(
  {
    method: "get",
    path: "/admin/import-files/:id/skipped",
    summary: "The rows that importing a file skipped, as CSV",
    access: "operator",
    params: idParamsSchema,
  },
  async ({ params }, { config }) => {
    const rows = await readFile(skippedRowsPath(config.dataDir, params.id), "utf8").catch(
      () => null,
    );
    return download("skipped.csv", found(rows));
  },
);

const run = route(
  {
    method: "post",
    path: "/admin/imports",
    summary: "Import an uploaded file, or with dryRun preview it",
    access: "operator",
    body: importRequestSchema,
    reply: importSummarySchema,
  },
  async ({ body: { fileId, ...options }, user }, { db, config: { dataDir } }) => {
    const summary = await runImport(db, {
      ...options,
      files: [await uploadedFile(dataDir, fileId)],
      ranBy: user.id,
      skippedPath: skippedRowsPath(dataDir, fileId),
    }).catch(refuseWith(422));
    if (summary.outcome === "taken") await discardUpload(dataDir, fileId);
    return summary;
  },
  ({ outcome }) => outcome === "taken",
);

const history = route(
  {
    method: "get",
    path: "/admin/imports",
    summary: "Imports, latest first",
    access: "operator",
    query: pageQuerySchema,
    reply: pageSchema(importRecordSchema),
  },
  ({ query }, { db }) => listImports(db, query),
);

const undo = route(
  {
    method: "post",
    path: "/admin/imports/:id/undo",
    summary: "Take back the latest import",
    access: "operator",
    params: z.object({ id: queryNumber(z.int32().positive()) }),
    body: importOptionsSchema.pick({ restate: true }),
  },
  ({ params, body }, { db }) => undoImport(db, { ...params, ...body }).catch(refuseWith(409)),
);

const template = route(
  {
    method: "get",
    path: "/admin/import-templates/:table",
    summary: "An example file for a table",
    access: "operator",
    params: z.object({ table: marketTableSchema }),
    query: z.object({ language: z.enum(LANGUAGES).default("zh") }),
  },
  async ({ params, query }) => {
    const { name, text } = importTemplate(params.table, query.language);
    return download(name, text);
  },
);

const coverage = route(
  {
    method: "get",
    path: "/admin/coverage",
    summary: "Every city's open hotels, and how fresh each of its tables is",
    access: "operator",
    query: z.object({ q: textSchema(0, 60).default("") }),
    reply: pageSchema(cityCoverageSchema),
  },
  async ({ query }, { market }) =>
    wholeList(
      cityCoverage(await market.view()).filter(({ id, name, nameEn }) =>
        `${id} ${name} ${nameEn}`.toLowerCase().includes(query.q.toLowerCase()),
      ),
    ),
);

const markComplete = route(
  {
    method: "put",
    path: "/admin/coverage/:id",
    summary: "Say whether every hotel of a city has been imported",
    access: "operator",
    params: cityCoverageSchema.pick({ id: true }),
    body: cityCoverageSchema.pick({ hotelsComplete: true }),
  },
  async ({ params, body }, { db, market }) => {
    const { cityCode } = found((await market.view()).cities.get(params.id));
    await setHotelsComplete(db, [cityCode], body.hotelsComplete);
  },
);

const storedHotels = route(
  {
    method: "get",
    path: "/admin/hotels",
    summary: "The stored hotels, found by words of a name or address, a source's id, or #number",
    access: "operator",
    query: pageQuerySchema.extend({
      q: textSchema(0, 600).optional(),
      cityCode: areaCodeSchema.optional(),
    }),
    reply: pageSchema(storedHotelSchema),
  },
  ({ query }, { db }) => listHotels(db, query),
);

export const importRoutes = [
  upload,
  outline,
  skippedRows,
  run,
  history,
  undo,
  template,
  coverage,
  markComplete,
  storedHotels,
];
