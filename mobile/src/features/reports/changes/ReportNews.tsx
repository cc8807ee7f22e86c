import type { SiteReport } from "@hotel-invest/common/report";
import { countChanges, countsText } from "@hotel-invest/common/rerun";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { ListGroup, ListRow, Notice } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useSavedReports, type SavedReport } from "../library/useReports";
import { useSiteReportQuery } from "../reports.api";
import { rerunStrings } from "./rerun.strings";
import { useNewerData } from "./useNewerData";

function NewerDataNotice({ reportId }: { reportId: string }): ReactElement | null {
  const [newer, { update }] = [useNewerData(reportId), useStrings(rerunStrings)];
  const action = { label: update, onPress: () => router.push(ROUTES.reportAgain(reportId)) };
  return newer ? <Notice {...newer} action={action} /> : null;
}

function LaterReportNotice({ later }: { later: SavedReport }): ReactElement {
  const strings = useStrings(rerunStrings);
  return (
    <Notice
      message={strings.ranAgain(formatDate(later.createdAt, useLanguage()))}
      action={{ label: strings.open, onPress: () => router.push(ROUTES.report(later.id)) }}
    />
  );
}

function ChangesRow({
  report,
  earlier,
}: {
  report: SiteReport;
  earlier: SavedReport;
}): ReactElement {
  const [language, strings] = [useLanguage(), useStrings(rerunStrings)];
  const before = useSiteReportQuery(earlier.id, { refetchOnMountOrArgChange: false }).currentData
    ?.hotels;
  const counts = useMemo(
    () => before && countChanges(before, report.hotels),
    [before, report.hotels],
  );
  return (
    <ListGroup>
      <ListRow
        icon="time-outline"
        title={strings.since(formatDate(earlier.createdAt, language))}
        subtitle={counts && report.radiusKm !== null ? countsText(counts, language) : undefined}
        onPress={() => router.push(ROUTES.reportChanges(report.id))}
      />
    </ListGroup>
  );
}

/** How a report stands in time: what came after it, and what changed since the one before. */
export function ReportNews({ report }: { report: SiteReport }): ReactElement {
  const { reports } = useSavedReports();
  const later = reports.find(({ previousId }) => previousId === report.id);
  const earlier = reports.find(({ id }) => id === report.previousId);
  return (
    <>
      {later ? <LaterReportNotice later={later} /> : <NewerDataNotice reportId={report.id} />}
      {earlier && <ChangesRow report={report} earlier={earlier} />}
    </>
  );
}
