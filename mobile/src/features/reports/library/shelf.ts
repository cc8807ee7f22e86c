/** A user's reports on the phone: one document each, and an index of names and plans. */
import type { ReportSummary, SiteReport } from "@hotel-invest/common/report";
import { openDocuments } from "@/services/documents";

/** Raise this when the stored shape changes. What an older app stored is then fetched again. */
const FORMAT = 1;
const INDEX = "all";

interface Stored<Content> {
  format: number;
  content: Content;
}

export interface Library {
  /** Newest first. */
  reports: ReportSummary[];
  /** Those that open with no network. */
  storedIds: string[];
}

export interface Shelf {
  library(): Promise<Library>;
  putIndex(reports: ReportSummary[]): Promise<void>;
  report(id: string): Promise<SiteReport | undefined>;
  /** Resolves to false if there is no room. The report is then still on the server. */
  putReport(report: SiteReport): Promise<boolean>;
  removeReport(id: string): Promise<void>;
}

/** What can't be read counts as absent, since the server has a copy. */
async function contentOf<Content>(
  reading: Promise<Stored<Content> | undefined>,
): Promise<Content | undefined> {
  const stored = await reading.catch(() => undefined);
  return stored?.format === FORMAT ? stored.content : undefined;
}

export function openShelf(getState: () => unknown): Shelf {
  const index = openDocuments<Stored<ReportSummary[]>>("report-index", getState);
  const bodies = openDocuments<Stored<SiteReport>>("reports", getState);
  return {
    library: async () => ({
      reports: (await contentOf(index.get(INDEX))) ?? [],
      storedIds: await bodies.ids().catch(() => []),
    }),
    putIndex: (content) => index.put(INDEX, { format: FORMAT, content }),
    report: (id) => contentOf(bodies.get(id)),
    putReport: (content) =>
      bodies.put(content.id, { format: FORMAT, content }).then(
        () => true,
        () => false,
      ),
    removeReport: bodies.remove,
  };
}
