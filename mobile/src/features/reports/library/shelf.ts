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
  /** Both resolve to false if there is no room. The server still has its copy. */
  putIndex(reports: ReportSummary[]): Promise<boolean>;
  putReport(report: SiteReport): Promise<boolean>;
  report(id: string): Promise<SiteReport | undefined>;

  removeReport(id: string): Promise<void>;
}

/** What can't be read counts as absent, since the server has a copy. */
async function contentOf<Content>(
  reading: Promise<Stored<Content> | undefined>,
): Promise<Content | undefined> {
  const stored = await reading.catch(() => undefined);
  return stored?.format === FORMAT ? stored.content : undefined;
}

const succeeds = (writing: Promise<void>): Promise<boolean> =>
  writing.then(
    () => true,
    () => false,
  );

export function openShelf(getState: () => unknown): Shelf {
  const index = openDocuments<Stored<ReportSummary[]>>("report-index", getState);
  const bodies = openDocuments<Stored<SiteReport>>("reports", getState);
  return {
    library: async () => ({
      reports: (await contentOf(index.get(INDEX))) ?? [],
      storedIds: await bodies.ids().catch(() => []),
    }),
    putIndex: (content) => succeeds(index.put(INDEX, { format: FORMAT, content })),
    report: (id) => contentOf(bodies.get(id)),
    putReport: (content) => succeeds(bodies.put(content.id, { format: FORMAT, content })),
    removeReport: bodies.remove,
  };
}
