import {
  failsOutright,
  FINDINGS_RULE,
  findingsFor,
  type Finding,
} from "@hotel-invest/common/findings";
import { figureStrings } from "@hotel-invest/common/report-text";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { useStrings, useWording } from "@/i18n";
import { useExplain, useShownReport } from "../figures/report-context";
import { reportStrings } from "./report.strings";

const SIDES = {
  strengths: { icon: "arrow-up-circle", color: "primary", none: "noStrengths" },
  risks: { icon: "warning", color: "warning", none: "noRisks" },
} as const;

function Side({ side, findings }: { side: keyof typeof SIDES; findings: Finding[] }): ReactElement {
  const [strings, say, explain] = [useStrings(figureStrings), useWording(), useExplain()];
  const { icon, color, none } = SIDES[side];
  return (
    <View testID={side}>
      <Text variant="heading" role="heading" className="mb-0.5">
        {strings[side]}
      </Text>
      {findings.map(({ id, headline, evidence }) => (
        <Touchable
          key={headline.en}
          className="min-h-11 flex-row gap-2 py-1"
          onPress={() => explain(id)}
        >
          <Icon name={icon} color={color} size={18} />
          <View className="flex-1">
            <Text variant="label">{say(headline)}</Text>
            <Text variant="caption">{say(evidence)}</Text>
          </View>
        </Touchable>
      ))}
      {findings.length === 0 && <Text variant="caption">{strings[none]}</Text>}
    </View>
  );
}

export function FindingsView(): ReactElement {
  const { appraisal } = useShownReport();
  const { strengths, risks, judged, of } = findingsFor(appraisal);
  const [strings, { howPicked }, say] = [
    useStrings(figureStrings),
    useStrings(reportStrings),
    useWording(),
  ];
  const [ruleShown, showRule] = useState(false);
  return (
    <View className="gap-3">
      {!failsOutright(appraisal) && <Side side="strengths" findings={strengths} />}
      <Side side="risks" findings={risks} />
      <Touchable
        className="-my-2 min-h-11 justify-center"
        aria-expanded={ruleShown}
        onPress={() => showRule(!ruleShown)}
      >
        <Text variant="caption">
          {`${strings.judged(judged, of)} `}
          <Text variant="caption" tone="primary">
            {howPicked}
          </Text>
        </Text>
      </Touchable>
      {ruleShown && <Text variant="caption">{say(FINDINGS_RULE)}</Text>}
    </View>
  );
}
