/** A user's reports on the phone: one document each, and an index of names and plans. */
import {
  openReport,
  upgradeRelease1Plan,
  type ReportSummary,
  type SiteReport,
  type StoredReport,
} from "@hotel-invest/common/report";
import { openDocuments } from "@/redux/documents";

/** When the stored shape changes, raise this and upgrade the older one as it is read. */
const FORMAT = 2;
const INDEX = "all";

interface Stored<Content> {
  format: number;
  content: Content;
}

/** What can't be read counts as absent, since the server has a copy. Writes reject on a full disk. */
interface StoredReports {
  index(): Promise<ReportSummary[]>;
  putIndex(reports: ReportSummary[]): Promise<void>;
  ids(): Promise<string[]>;
  get(id: string): Promise<SiteReport | undefined>;
  put(report: SiteReport): Promise<void>;
  remove(id: string): Promise<void>;
}

const openIndex = ({ format, content }: Stored<ReportSummary[]>): ReportSummary[] =>
  format === 1 ? content.map((row) => ({ ...row, plan: upgradeRelease1Plan(row.plan) })) : content;

export function storedReports(getState: () => unknown): StoredReports {
  const index = openDocuments<Stored<ReportSummary[]>>("report-index", getState);
  const bodies = openDocuments<Stored<StoredReport>>("reports", getState);
  return {
    index: () =>
      index.get(INDEX).then(
        (stored) => (stored ? openIndex(stored) : []),
        () => [],
      ),
    putIndex: (content) => index.put(INDEX, { format: FORMAT, content }),
    ids: () => bodies.ids().catch(() => []),
    get: (id) =>
      bodies.get(id).then(
        (stored) => stored && openReport(stored.content),
        () => undefined,
      ),
    put: (content) => bodies.put(content.id, { format: FORMAT, content }),
    remove: bodies.remove,
  };
}
