import { idParamsSchema } from "@hotel-invest/common";
import { approvalSchema, rejectionSchema, reviewOutcomeSchema } from "@hotel-invest/common/review";
import { route } from "../../http/route.ts";
import type { Route } from "../../http/services.ts";
import { decide, type ReviewedTable } from "./review.service.ts";

/** `POST {path}/:id/approve` and `/reject`. Rejecting a live item takes it down. */
export function reviewRoutes(
  path: `/admin/${string}`,
  table: ReviewedTable,
  rejectedStatus: string,
): Route<"post", `/admin/${string}`>[] {
  const shared = {
    method: "post",
    access: "operator",
    params: idParamsSchema,
    reply: reviewOutcomeSchema,
  } as const;
  return [
    route(
      {
        ...shared,
        path: `${path}/:id/approve`,
        summary: "Put the reviewed version live; 409 if it has changed",
        body: approvalSchema,
      },
      ({ params: { id }, body: { version } }, { db }) =>
        decide(db, table, { id, version, from: ["pending"], status: "live", rejectReason: null }),
    ),
    route(
      {
        ...shared,
        path: `${path}/:id/reject`,
        summary: "Reject or take down the reviewed version; 409 if it has changed",
        body: rejectionSchema,
      },
      ({ params: { id }, body: { version, reason } }, { db }) =>
        decide(db, table, {
          id,
          version,
          from: ["pending", "live"],
          status: rejectedStatus,
          rejectReason: reason,
        }),
    ),
  ];
}
