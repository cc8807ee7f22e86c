/** The one way in which anything that a user wrote goes live, or is taken down. */
import type { ReviewOutcome } from "@hotel-invest/common/review";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { ApiError, notFound } from "../../http/errors.ts";
import { publicPhotoUrl, signedPhotoUrl } from "../uploads/photo-urls.ts";
import { setPublicPhotos } from "../uploads/uploads.service.ts";
import type { reviewed } from "./review.columns.ts";

export type ReviewedTable = PgTable & Record<"id" | "status" | keyof typeof reviewed, PgColumn>;

interface Decision {
  id: string;
  version: number;
  /** The statuses that the decision may be made from. */
  from: string[];
  status: string;
  rejectReason: string | null;
}

/** One conditional update, so an edit either comes first and fails it, or comes after and unlists. */
export function decide(
  db: Database,
  table: ReviewedTable,
  { id, version, from, status, rejectReason }: Decision,
): Promise<ReviewOutcome> {
  return db.transaction(async (tx) => {
    const [item] = await tx
      .update(table)
      .set({ status, rejectReason, updatedAt: sql`now()` })
      .where(and(eq(table.id, id), eq(table.version, version), inArray(table.status, from)))
      .returning({ photoIds: table.photoIds });
    if (item) {
      await setPublicPhotos(tx, id, status === "live" ? (item.photoIds as string[]) : []);
      return { id, status, version };
    }
    if ((await tx.$count(table, eq(table.id, id))) === 0) throw notFound();
    throw new ApiError(409, "changed_since_review", {
      en: "This changed after you opened it. Read it again.",
      zh: "内容在您打开后已有变动，请重新审核。",
    });
  });
}

/** Public URLs for a live item. Signed ones otherwise, which are for its owner and operators. */
export const photoUrlsOf = (
  secret: string,
  { status, photoIds }: { status: string; photoIds: string[] },
): string[] =>
  photoIds.map((id) => (status === "live" ? publicPhotoUrl(id) : signedPhotoUrl(secret, id)));
