import { idParamsSchema, pageQuerySchema, pageSchema, textSchema } from "@hotel-invest/common";
import { appraisalSchema, appraiseReport, publicAppraisal } from "@hotel-invest/common/lease";
import {
  coverageQuerySchema,
  coverageSchema,
  reportChangesSchema,
  reportCopySchema,
  reportRequestSchema,
  reportSummarySchema,
  siteReportSchema,
} from "@hotel-invest/common/report";
import { newerDataSchema } from "@hotel-invest/common/rerun";
import { idempotencyHeadersSchema } from "../../http/repeats.ts";
import { route } from "../../http/route.ts";
import { copyReport } from "./copies.service.ts";
import { checkCoverage } from "./coverage.service.ts";
import { newerDataFor } from "./newer-data.service.ts";
import { buyReport } from "./purchase.service.ts";
import { packReport, sendPacked } from "./report-body.ts";
import { changeReport, deleteReport, listReports, readReport } from "./site-reports.service.ts";
import { withSurveyLocked } from "./survey.service.ts";

const oneReport = { path: "/site-reports/:id", access: "user", params: idParamsSchema } as const;

export const siteReportRoutes = [
  route(
    {
      method: "get",
      path: "/site-coverage",
      summary: "What a report on a circle would contain. Free",
      access: "guest",
      query: coverageQuerySchema,
      reply: coverageSchema,
    },
    async ({ query }, { market }) => checkCoverage(await market.view(), query),
  ),
  route(
    {
      method: "post",
      path: "/site-reports",
      summary: "Run a report on a circle or a city, for one credit or as a member",
      access: "user",
      headers: idempotencyHeadersSchema,
      body: reportRequestSchema,
      reply: siteReportSchema,
      status: 201,
    },
    async ({ user, body, headers, http }, services) =>
      sendPacked(http, await buyReport(services, user.id, body, headers["idempotency-key"]), 201),
  ),
  route(
    {
      method: "get",
      path: "/site-reports",
      summary: "One's own reports, newest first",
      access: "user",
      query: pageQuerySchema.extend({ q: textSchema(0, 80).optional() }),
      reply: pageSchema(reportSummarySchema),
    },
    ({ user, query }, { db }) => listReports(db, user.id, query),
  ),
  route(
    { ...oneReport, method: "get", summary: "Read a report again. Free", reply: siteReportSchema },
    async ({ user, params, http }, { db }) =>
      sendPacked(http, await packReport(await readReport(db, user.id, params.id)), 200),
  ),
  route(
    {
      ...oneReport,
      method: "get",
      path: "/site-reports/:id/appraisal",
      summary: "The verdict and its figures, for a report's stored plan and survey. Free",
      reply: appraisalSchema,
    },
    async ({ user, params }, { db }) =>
      publicAppraisal(appraiseReport(await readReport(db, user.id, params.id)).appraisal),
  ),
  route(
    {
      ...oneReport,
      method: "get",
      path: "/site-reports/:id/newer-data",
      summary: "Whether a report's area has newer data than the report. Free",
      reply: newerDataSchema,
    },
    async ({ user, params }, services) =>
      newerDataFor(services, await readReport(services.db, user.id, params.id)),
  ),
  route(
    {
      ...oneReport,
      method: "patch",
      summary: "Change a report's name, saved flag or plan",
      body: reportChangesSchema,
      reply: reportSummarySchema,
    },
    ({ user, params, body }, services) =>
      withSurveyLocked(services, user.id, params.id, (tx) =>
        changeReport(tx, user.id, params.id, body),
      ),
  ),
  route(
    {
      ...oneReport,
      method: "post",
      path: "/site-reports/:id/copies",
      summary: "Copy a report's figures and survey under another plan. Free",
      body: reportCopySchema,
      reply: idParamsSchema,
      status: 201,
    },
    async ({ user, params, body }, { db }) => ({
      id: await copyReport(db, user.id, params.id, body),
    }),
  ),
  route(
    { ...oneReport, method: "delete", summary: "Delete a report" },
    ({ user, params }, services) =>
      withSurveyLocked(services, user.id, params.id, (tx) => deleteReport(tx, user.id, params.id)),
  ),
];
