import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  ABUSE_STATUSES,
  abuseCaseSchema,
  abuseReportSchema,
  abuseVerdictSchema,
  newAbuseReportSchema,
} from "@hotel-invest/common/listings";
import { z } from "zod";
import { route } from "../../http/route.ts";
import { fileReport, listCases, settleReport } from "./abuse-reports.service.ts";

const file = route(
  {
    method: "post",
    path: "/reports",
    summary: "Report a listing or chat to the operators; a second report of it replaces your first",
    access: "user",
    body: newAbuseReportSchema,
    reply: abuseReportSchema,
    status: 201,
  },
  ({ body, user }, { db }) => fileReport(db, user.id, body),
);

const list = route(
  {
    method: "get",
    path: "/admin/reports",
    summary:
      "Abuse reports in one status, each with its listing or chat; open ones come oldest first",
    access: "operator",
    query: pageQuerySchema.extend({ status: z.enum(ABUSE_STATUSES).default("open") }),
    reply: pageSchema(abuseCaseSchema),
  },
  ({ query: { status, ...page } }, services) => listCases(services, status, page),
);

const settle = route(
  {
    method: "patch",
    path: "/admin/reports/:id",
    summary: "Uphold or dismiss an abuse report",
    access: "operator",
    params: idParamsSchema,
    body: abuseVerdictSchema,
    reply: abuseReportSchema,
  },
  ({ params, body }, { db }) => settleReport(db, params.id, body.status),
);

export const abuseReportRoutes = [file, list, settle];
