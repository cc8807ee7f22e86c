import type { Language } from "@hotel-invest/common";
import { failureOf } from "@/services/failure";

/** What a locked district holds, as its refusal words it. Null unless the district is locked. */
export function lockedCoverage(
  query: { isError: boolean; error?: unknown },
  language: Language,
): string | null {
  const failure = query.isError ? failureOf(query.error, language) : null;
  return failure?.status === 402 ? failure.message : null;
}
