import { titleOf } from "@hotel-invest/common/report-text";
import type { NumericTerm as Term } from "@hotel-invest/common/lease";
import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  Button,
  confirm,
  IconButton,
  ListGroup,
  Screen,
  Section,
  Segmented,
  useLeaveGuard,
} from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownSite } from "../figures/site-context";
import { SiteScreen, Unhurried } from "../figures/SiteScreen";
import { PlanTierSwitch } from "../figures/TierSwitch";
import { useSetTerm } from "../figures/useSetTerm";
import { useEditReport } from "../library/useReports";
import { shareStrings } from "../share/share.strings";
import { ShareSheet } from "../share/ShareSheet";
import { DraftsContext, faultyLabels, type Drafts } from "./drafts";
import { AnswerBar, MarketStanding, PlanResults } from "./PlanResults";
import { RoiRow } from "./RoiRow";
import { SellersClaim } from "./SellersClaim";
import { SensitivityGrid } from "./SensitivityGrid";
import { RentField, TermField } from "./TermField";
import { TermFields } from "./TermFields";
import { formStrings } from "./form.strings";

const FINE_PRINT: Term[] = [
  "yearlyFixedCostCents",
  "costPerNightCents",
  "revenueShare",
  "otherIncomeShare",
  "rentFreeMonths",
  "rentRise",
  "rentRiseEveryMonths",
  "rampStart",
  "rampStep",
];

function Deal(): ReactElement {
  const [{ plan }, strings] = [useShownSite().appraisal, useStrings(formStrings)];
  const setTerm = useSetTerm();
  const kinds = [
    { value: false, label: strings.newHotel },
    { value: true, label: strings.takeover },
  ];
  return (
    <Section title={strings.deal} hint={strings.dealHint}>
      <PlanTierSwitch />
      <Segmented
        label={strings.kind}
        options={kinds}
        value={plan.takeover ?? false}
        onChange={(takeover) => setTerm("takeover", takeover || undefined)}
      />
      <TermFields>
        <TermField name="rooms" />
        <TermField name="areaSqm" />
        <RentField per="sqmDay" />
        <RentField per="month" />
        <RentField per="year" />
        <TermField name="leaseMonths" />
        <TermField name="upfrontCents" />
        <TermField name="paybackYears" />
        <TermField name="occupancy" />
        <TermField name="adrCents" />
      </TermFields>
    </Section>
  );
}

function FinePrint(): ReactElement {
  const [{ plan }, strings] = [useShownSite().appraisal, useStrings(formStrings)];
  const [open, setOpen] = useState(FINE_PRINT.some((name) => plan[name] !== undefined));
  const toggle = { label: open ? strings.hide : strings.show, onPress: () => setOpen(!open) };
  return (
    <Section title={strings.more} action={toggle}>
      {open && (
        <TermFields>
          {FINE_PRINT.map((name) => (
            <TermField key={name} name={name} />
          ))}
        </TermFields>
      )}
    </Section>
  );
}

// Made once, so that a keystroke draws only the parts that read the report at once.
const form = (
  <>
    <Deal />
    <FinePrint />
    <Unhurried>
      <PlanResults />
      <SensitivityGrid />
    </Unhurried>
    <SellersClaim />
    <Unhurried>
      <MarketStanding />
    </Unhurried>
  </>
);

function Plan(): ReactElement {
  const [{ report, appraisal }, language, strings] = [
    useShownSite(),
    useLanguage(),
    useStrings(formStrings),
  ];
  const { share } = useStrings(shareStrings);
  const edit = useEditReport(report.id);
  const { bottom } = useSafeAreaInsets();
  const [sharing, setSharing] = useState(false);
  const [drafts, setDrafts] = useState<Drafts>({});
  const [resets, setResets] = useState(0);
  const faults = faultyLabels(drafts, appraisal.plan);
  useLeaveGuard(faults.length > 0);

  async function reset(): Promise<void> {
    const question = {
      title: strings.reset,
      message: strings.resetMessage,
      confirmLabel: strings.reset,
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    edit({ plan: { tier: appraisal.tier } });
    setDrafts({});
    setResets(resets + 1);
  }

  return (
    <Screen
      title={strings.title}
      subtitle={titleOf(report, language)}
      sample={report.sample}
      actions={<IconButton icon="share-outline" label={share} onPress={() => setSharing(true)} />}
      scroll={false}
    >
      <AnswerBar faults={faults} />
      <ScrollView
        key={resets}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + 24 }}
      >
        <DraftsContext value={[drafts, setDrafts]}>
          <View className="gap-4 px-4 pt-2">
            {form}
            <ListGroup>
              <RoiRow />
            </ListGroup>
            <Button label={strings.reset} variant="destructive" onPress={reset} />
          </View>
        </DraftsContext>
      </ScrollView>
      {sharing && <ShareSheet onClose={() => setSharing(false)} />}
    </Screen>
  );
}

export function PlanScreen(): ReactElement {
  return (
    <SiteScreen title={useStrings(formStrings).title}>
      <Plan />
    </SiteScreen>
  );
}
