/** What a conversation can be about. */
import type { Conversation, Subject, SubjectType } from "@hotel-invest/common/conversations";
import { inArray } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { listings } from "../listings/listings.table.ts";
import { mallItems } from "../mall/mall.table.ts";

interface SubjectFacts {
  ownerId: string;
  title: string;
  state: Conversation["subjectState"];
}

const SOURCES = {
  listing: { table: listings, ownerId: listings.ownerId },
  mallItem: { table: mallItems, ownerId: mallItems.supplierId },
} satisfies Record<SubjectType, unknown>;

const STATES: Record<string, SubjectFacts["state"] | undefined> = {
  live: "live",
  pending: "inReview",
};

/** By subject id. A deleted subject is absent. */
export async function findSubjects(
  db: Database,
  subjects: Subject[],
): Promise<Map<string, SubjectFacts>> {
  const facts = new Map<string, SubjectFacts>();
  for (const [type, { table, ownerId }] of Object.entries(SOURCES)) {
    const ids = subjects
      .filter(({ subjectType }) => subjectType === type)
      .map(({ subjectId }) => subjectId);
    if (ids.length === 0) continue;
    const rows = await db
      .select({ id: table.id, ownerId, title: table.title, status: table.status })
      .from(table)
      .where(inArray(table.id, ids));
    for (const { id, status, ...row } of rows)
      facts.set(id, { ...row, state: STATES[status] ?? "gone" });
  }
  return facts;
}
