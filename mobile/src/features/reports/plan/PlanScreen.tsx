import { titleOf } from "@hotel-invest/common/report-text";
import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, confirm, IconButton, ListGroup, Screen, Section } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { WithReport, Unhurried } from "../figures/WithReport";
import { PlanTierSwitch } from "../figures/TierSwitch";
import { useEditReport } from "../library/useReports";
import { shareStrings } from "../share/share.strings";
import { ShareSheet } from "../share/ShareSheet";
import { AnswerBar } from "./AnswerBar";
import { BrandPicker } from "./BrandPicker";
import { DealFacts } from "./DealFacts";
import { DraftsContext, useDraftForm } from "./drafts";
import { FoldedTerms } from "./FoldedTerms";
import { MarketStanding, PlanResults, Years } from "./PlanResults";
import { RoiRow } from "./RoiRow";
import { SellersClaim } from "./SellersClaim";
import { SensitivityGrid } from "./SensitivityGrid";
import { TermField } from "./TermField";
import { formStrings } from "./form.strings";

function Deal(): ReactElement {
  const [{ plan }, strings] = [useShownReport().appraisal, useStrings(formStrings)];
  return (
    <Section title={strings.deal} hint={strings.dealHint}>
      <PlanTierSwitch />
      <BrandPicker />
      <DealFacts>
        {!plan.takeover && <TermField name="worksMonths" brief />}
        <TermField name="paybackYears" brief />
      </DealFacts>
    </Section>
  );
}

// Made once, so that a keystroke draws only the parts that read the report at once.
const sections = (
  <>
    <Deal />
    <Unhurried>
      <SellersClaim />
    </Unhurried>
    <FoldedTerms />
    <Unhurried>
      <PlanResults />
      <Years />
      <SensitivityGrid />
      <MarketStanding />
    </Unhurried>
  </>
);

function Plan(): ReactElement {
  const [{ report, appraisal }, language, strings] = [
    useShownReport(),
    useLanguage(),
    useStrings(formStrings),
  ];
  const { share } = useStrings(shareStrings);
  const edit = useEditReport(report.id);
  const { bottom } = useSafeAreaInsets();
  const [sharing, setSharing] = useState(false);
  const form = useDraftForm();
  const [resets, setResets] = useState(0);

  async function reset(): Promise<void> {
    const question = {
      title: strings.reset,
      message: strings.resetMessage,
      confirmLabel: strings.reset,
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    edit({ plan: { tier: appraisal.tier } });
    form.setDrafts({});
    setResets(resets + 1);
  }

  return (
    <Screen
      title={appraisal.plan.takeover ? strings.takeoverTitle : strings.title}
      subtitle={titleOf(report, language)}
      sample={report.sample}
      actions={<IconButton icon="share-outline" label={share} onPress={() => setSharing(true)} />}
      scroll={false}
    >
      <DraftsContext value={form}>
        <AnswerBar />
        <ScrollView
          key={resets}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom: bottom + 24 }}
        >
          <View className="gap-4 px-4 pt-2">
            {sections}
            <ListGroup>
              <RoiRow />
            </ListGroup>
            <Button label={strings.reset} variant="destructive" onPress={reset} />
          </View>
        </ScrollView>
      </DraftsContext>
      {sharing && <ShareSheet onClose={() => setSharing(false)} />}
    </Screen>
  );
}

export function PlanScreen(): ReactElement {
  return (
    <WithReport title={useStrings(formStrings).title}>
      <Plan />
    </WithReport>
  );
}
