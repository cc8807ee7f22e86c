import type { AppraisedReport } from "@hotel-invest/common/lease";
import { surveyToShare, type SurveyChoices } from "@hotel-invest/common/memo-links";
import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { ListGroup, ListRow, Notice } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { loadReportFiles } from "@/services/late-code";
import { useLazySurveyPhotosQuery } from "../survey-photos.api";
import { deliverFile, deliverPrintable } from "./deliver";
import { embedPhotos } from "./embed-photos";
import { shareStrings } from "./share.strings";

type Kind = "printable" | "workbook";

interface FileRowsProps {
  appraised: AppraisedReport;
  chosen: SurveyChoices;
  onDone(): void;
}

/** Both files are made on the phone, so they work offline. */
export function FileRows({
  appraised: { report, appraisal },
  chosen,
  onDone,
}: FileRowsProps): ReactElement {
  const [language, strings] = [useLanguage(), useStrings(shareStrings)];
  const [making, setMaking] = useState<Kind | null>(null);
  const [failed, setFailed] = useState<Kind | null>(null);
  const [fetchPhotoUrls] = useLazySurveyPhotosQuery();
  const survey = surveyToShare(report.survey, chosen);
  const shared = { report: { ...report, survey }, appraisal };

  const exporters = {
    async printable() {
      const { fileNameOf, memoPage } = await loadReportFiles();
      const photos = await embedPhotos(
        survey?.rivals.flatMap(({ photoIds }) => photoIds) ?? [],
        chosen.photos ? await fetchPhotoUrls(report.id).unwrap() : {},
      );
      const page = memoPage(shared, language, { photoUrl: (id) => photos.get(id) });
      await deliverPrintable(fileNameOf(shared, language), page);
    },
    async workbook() {
      const { fileNameOf, WORKBOOK_TYPE, workbookBytes } = await loadReportFiles();
      const bytes = await workbookBytes(shared, language);
      await deliverFile(`${fileNameOf(shared, language)}.xlsx`, bytes, WORKBOOK_TYPE);
    },
  };

  function share(kind: Kind): void {
    if (making) return;
    setMaking(kind);
    setFailed(null);
    // Left for a later turn, so that the spinner is drawn before the work starts.
    new Promise((later) => setTimeout(later))
      .then(exporters[kind])
      .then(onDone, () => setFailed(kind))
      .finally(() => setMaking(null));
  }

  return (
    <>
      <ListGroup>
        {(["printable", "workbook"] as const).map((kind) => (
          <ListRow
            key={kind}
            icon={kind === "printable" ? "document-text-outline" : "grid-outline"}
            title={strings[kind]}
            subtitle={strings[`${kind}Hint`]}
            trailing={making === kind ? <ActivityIndicator /> : undefined}
            onPress={() => share(kind)}
          />
        ))}
      </ListGroup>
      {failed && (
        <Notice
          tone="destructive"
          message={failed === "printable" && chosen.photos ? strings.photosFailed : strings.failed}
        />
      )}
    </>
  );
}
