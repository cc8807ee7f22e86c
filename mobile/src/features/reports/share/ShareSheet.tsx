import type { Language } from "@hotel-invest/common";

import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { ListGroup, ListRow, Notice, Sheet, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { tierName } from "../figures/named-rows";
import { useShownSite } from "../figures/site-context";
import type { Site } from "../library/useReports";
import { fileNameOf } from "./cover";
import { deliverFile, deliverPrintable } from "./deliver";
import { printableReport } from "./printable";
import { shareStrings } from "./share.strings";
import { workbookBytes } from "./workbook";

const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const EXPORTS = {
  printable: (site: Site, language: Language) =>
    deliverPrintable(fileNameOf(site, language), printableReport(site, language)),
  async workbook(site: Site, language: Language) {
    const bytes = await workbookBytes(site, language);
    await deliverFile(`${fileNameOf(site, language)}.xlsx`, bytes, XLSX);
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
      .then(() => EXPORTS[kind](site, language))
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
