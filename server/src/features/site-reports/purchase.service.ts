/** Sells a report. It is worked out first, so that no failure can cost a credit. */
import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import {
  numberIn,
  scopeOf,
  type Circle,
  type ReportFigures,
  type ReportRequest,
  type ReportScope,
  type SiteReport,
} from "@hotel-invest/common/report";
import type { Database } from "../../db/database.ts";
import { placeholdersFor, preparedOnce } from "../../db/prepared.ts";
import { ApiError, invalidFields } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import type { Services } from "../../http/services.ts";
import { commitOnce, earlierResult } from "../credits/idempotency.service.ts";
import { spendCredit } from "../credits/ledger.service.ts";
import { holdsPass } from "../credits/passes.service.ts";
import { makeFigures, offersIn } from "./figures.service.ts";
import { packReport } from "./report-body.ts";
import { readReport } from "./site-reports.service.ts";
import { siteReports, type ReportHead } from "./site-reports.table.ts";

const MEMBER_REPORTS: Limit = {
  name: "member-reports",
  max: 200,
  per: "day",
  wording: {
    en: "Membership covers 200 reports a day. More can be run tomorrow.",
    zh: "会员每天最多生成 200 份报告，请明天再试。",
  },
};

function headOf(figures: ReportFigures): ReportHead {
  const { lat, lng, radiusKm, cityCode, districtCode, sample } = figures;
  const ownNames = Object.entries(figures.areaNames).filter(
    ([code]) => code === cityCode || code === districtCode,
  );
  const hotelCount = numberIn(figures.indicators.hotel_count) ?? 0;
  return {
    lat,
    lng,
    radiusKm,
    cityCode,
    districtCode,
    sample,
    hotelCount,
    areaNames: Object.fromEntries(ownNames),
  };
}

const storeQuery = preparedOnce((db) =>
  db.insert(siteReports).values(placeholdersFor(siteReports)),
);

const membershipEnded = (): ApiError =>
  new ApiError(409, "membership_ended", {
    en: "Your membership has ended.",
    zh: "您的会员已到期。",
  });

const pay = (tx: Database, userId: string, asMember: boolean, reportId: string): Promise<void> =>
  asMember
    ? countUse(tx, MEMBER_REPORTS, userId)
    : spendCredit(tx, { userId, reason: "siteReport", causeId: reportId });

/** Any other circle would show hotels at its edge as opened or closed. */
async function reportToRunAgain(
  db: Database,
  userId: string,
  id: string,
  scope: ReportScope,
): Promise<SiteReport> {
  const previous = await readReport(db, userId, id);
  if (isDeepStrictEqual(scopeOf(previous), scope)) return previous;
  throw invalidFields({
    previousId: {
      en: "That report is of another pin, radius or city",
      zh: "该报告的选址点、半径或城市与本次不同",
    },
  });
}

/** Gives the packed report: a new one, or the one that this key already bought. */
export async function buyReport(
  { db, market }: Services,
  userId: string,
  { name, plan, previousId, payWith, cityCode, ...circle }: ReportRequest,
  key: string | undefined,
): Promise<Buffer> {
  // The request's schema lets through either a city or a whole circle.
  const scope: ReportScope = cityCode ? { cityCode } : (circle as Circle);
  const paid = { userId, key, request: JSON.stringify(["site-report", scope]) };
  const [earlierId, view, isMember, offers] = await Promise.all([
    earlierResult(db, paid),
    market.view(),
    holdsPass(db, userId, "member"),
    offersIn(db, scope),
  ]);
  if (earlierId) return packReport(await readReport(db, userId, earlierId));
  if (payWith === "membership" && !isMember) throw membershipEnded();

  const previous = previousId ? await reportToRunAgain(db, userId, previousId, scope) : null;
  const figures = await makeFigures(db, view, scope, offers);
  const row = {
    id: randomUUID(),
    userId,
    createdAt: new Date().toISOString(),
    previousId: previousId ?? null,
    name: name ?? previous?.name ?? null,
    saved: true,
    plan: plan ?? previous?.plan ?? null,
    survey: previous?.survey ?? null,
  };
  // Compressed on another thread while the payment is made.
  const packing = packReport({ ...row, ...figures });
  const boughtId = await commitOnce(db, paid, row.id, async (tx) => {
    await pay(tx, userId, isMember && payWith !== "credit", row.id);
    const stored = { ...row, head: headOf(figures), format: figures.format, body: await packing };
    await storeQuery(tx).execute(stored);
  });
  return boughtId === row.id ? packing : packReport(await readReport(db, userId, boughtId));
}
