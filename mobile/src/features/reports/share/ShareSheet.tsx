import type { SurveyChoices } from "@hotel-invest/common/memo-links";
import { useState, type ReactElement } from "react";
import { ListGroup, Sheet, SwitchRow, Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { FileRows } from "./FileRows";
import { LiveLinks } from "./LiveLinks";
import { NewLink } from "./NewLink";
import { shareStrings } from "./share.strings";

export function ShareSheet({ onClose }: { onClose(): void }): ReactElement {
  const [appraised, strings] = [useShownReport(), useStrings(shareStrings)];
  const [chosen, choose] = useState<SurveyChoices>({ notes: false, photos: false });
  const [revokedId, setRevokedId] = useState<string>();
  const { id, survey } = appraised.report;
  const has = {
    notes: survey?.rivals.some(({ note }) => note !== ""),
    photos: survey?.rivals.some(({ photoIds }) => photoIds.length > 0),
  };
  const offered = (["notes", "photos"] as const).filter((part) => has[part]);

  return (
    <Sheet open title={strings.title} onClose={onClose}>
      <Text tone="muted">{strings.intro}</Text>
      {offered.length > 0 && (
        <ListGroup>
          {offered.map((part) => (
            <SwitchRow
              key={part}
              label={strings[part]}
              value={chosen[part]}
              onChange={(on) => choose({ ...chosen, [part]: on })}
            />
          ))}
        </ListGroup>
      )}
      {/* Started afresh, so that it never offers a revoked link, or one made with other choices. */}
      <NewLink
        key={[chosen.notes, chosen.photos, revokedId].join()}
        reportId={id}
        chosen={chosen}
      />
      <FileRows appraised={appraised} chosen={chosen} onDone={onClose} />
      <LiveLinks reportId={id} onRevoked={setRevokedId} />
    </Sheet>
  );
}
