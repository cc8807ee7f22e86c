import { scopeOf } from "@hotel-invest/common/report";
import { titleOf } from "@hotel-invest/common/report-text";
import type { ReactElement } from "react";
import { ListGroup, ListRow, Notice, Screen, type IconName } from "@/components/ui";
import { rerunStrings } from "@/features/reports/changes/rerun.strings";
import { useNewerData } from "@/features/reports/changes/useNewerData";
import { useShownReport } from "@/features/reports/figures/report-context";
import { WithReport } from "@/features/reports/figures/WithReport";
import { useHasUnsentEdits } from "@/features/reports/library/useHasUnsentEdits";
import { useLanguage, useStrings } from "@/i18n";
import { RunControls } from "./RunControls";

const PROMISE_ICONS: IconName[] = ["create-outline", "swap-vertical-outline", "archive-outline"];

function Offer(): ReactElement {
  const [{ report }, language, strings] = [
    useShownReport(),
    useLanguage(),
    useStrings(rerunStrings),
  ];
  const [newer, unsent] = [useNewerData(report.id), useHasUnsentEdits(report.id)];
  const request = { ...scopeOf(report), previousId: report.id };
  return (
    <Screen
      title={strings.updateTitle}
      subtitle={titleOf(report, language)}
      footer={<RunControls label={strings.runAgain} request={request} disabled={unsent} />}
    >
      {newer && <Notice {...newer} />}
      {newer === null && <Notice message={strings.upToDate} />}
      <ListGroup>
        {strings.promises.map(([title, subtitle], at) => (
          <ListRow key={title} icon={PROMISE_ICONS[at]} title={title} subtitle={subtitle} />
        ))}
      </ListGroup>
      {unsent && <Notice tone="warning" message={strings.saving} />}
    </Screen>
  );
}

export function RunAgainScreen(): ReactElement {
  return (
    <WithReport title={useStrings(rerunStrings).updateTitle}>
      <Offer />
    </WithReport>
  );
}
