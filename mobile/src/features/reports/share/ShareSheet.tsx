import type { Language } from "@hotel-invest/common";
import { surveyToShare } from "@hotel-invest/common/memo-links";
import { tierName } from "@hotel-invest/common/report-text";
import type { AppraisedReport } from "@hotel-invest/common/lease";

import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { ListGroup, ListRow, Notice, Sheet, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { loadReportFiles } from "@/services/late-code";
import { useShownSite } from "../figures/site-context";
import { deliverFile, deliverPrintable } from "./deliver";
import { shareStrings } from "./share.strings";

const EXPORTS = {
  async printable(site: AppraisedReport, language: Language) {
    const { fileNameOf, memoPage } = await loadReportFiles();
    await deliverPrintable(fileNameOf(site, language), memoPage(site, language));
  },
  async workbook(site: AppraisedReport, language: Language) {
    const { fileNameOf, WORKBOOK_TYPE, workbookBytes } = await loadReportFiles();
    const bytes = await workbookBytes(site, language);
    await deliverFile(`${fileNameOf(site, language)}.xlsx`, bytes, WORKBOOK_TYPE);
  },
};
type Kind = keyof typeof EXPORTS;

/** Both exports are made on the phone, so they work offline. */
export function ShareSheet({ onClose }: { onClose(): void }): ReactElement {
  const [site, language, strings] = [useShownSite(), useLanguage(), useStrings(shareStrings)];
  const [state, setState] = useState<Kind | "failed" | null>(null);

  function share(kind: Kind): void {
    if (state !== null && state !== "failed") return;
    setState(kind);
    // Left for a later turn, so that the spinner is drawn before the work starts.
    new Promise((later) => setTimeout(later))
      .then(() =>
        EXPORTS[kind](
          {
            ...site,
            report: {
              ...site.report,
              survey: surveyToShare(site.report.survey, { notes: false, photos: false }),
            },
          },
          language,
        ),
      )
      .then(onClose, () => setState("failed"));
  }

  return (
    <Sheet open title={strings.share} onClose={onClose}>
      <Text tone="muted">{strings.intro(tierName(site.appraisal.tier, language))}</Text>
      <ListGroup>
        {(["printable", "workbook"] as const).map((kind) => (
          <ListRow
            key={kind}
            icon={kind === "printable" ? "document-text-outline" : "grid-outline"}
            title={strings[kind]}
            subtitle={strings[`${kind}Hint`]}
            trailing={state === kind ? <ActivityIndicator /> : undefined}
            onPress={() => share(kind)}
          />
        ))}
      </ListGroup>
      {state === "failed" && <Notice tone="destructive" message={strings.failed} />}
    </Sheet>
  );
}
