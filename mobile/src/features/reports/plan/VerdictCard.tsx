import { CHANCES } from "@hotel-invest/common/lease";
import { verdictStrings, verdictText, type LabelledFigure } from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import { use, useState, type ReactElement } from "react";
import { Keyboard, View } from "react-native";
import { Badge, Button, Card, cn, Icon, Notice, Text, type Action } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { Amount } from "../figures/Figure";
import { useShownReport } from "../figures/report-context";
import { useSetTerm } from "../figures/useSetTerm";
import { answerStrings } from "./answer.strings";
import { Cautions } from "./Cautions";
import { DealFacts } from "./DealFacts";
import { DraftsContext, useDraftForm } from "./drafts";
import { NotedFigure } from "./NotedFigure";
import { VERDICT_LOOKS } from "./verdict-look";

/** Notched where one verdict gives way to the next. */
function ChanceBar({ chance, fill }: { chance: number; fill: string }): ReactElement {
  return (
    <View className="my-1 h-1.5 overflow-hidden rounded-full bg-border" aria-hidden>
      <View className={cn("h-full", fill)} style={{ width: `${chance * 100}%` }} />
      {Object.values(CHANCES).map((notch) => (
        <View
          key={notch}
          className="absolute h-full w-0.5 bg-card"
          style={{ left: `${notch * 100}%` }}
        />
      ))}
    </View>
  );
}

interface VerdictProps {
  openPlan(): void;
  next: Action;
}

function Verdict({ openPlan, next }: VerdictProps): ReactElement {
  const [{ appraisal }, strings] = [useShownReport(), useStrings(answerStrings)];
  const text = verdictText(appraisal, useLanguage());
  const { icon, ground, fill } = VERDICT_LOOKS[appraisal.answer.verdict];
  return (
    <Card flush testID="verdict-card">
      <View className={cn("gap-1 p-4", ground)}>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Icon
            name={icon}
            color={text.tone === "muted" ? "muted-foreground" : text.tone}
            size={28}
          />
          <Text variant="answer" tone={text.tone} role="heading" className="grow" testID="verdict">
            {text.title}
          </Text>
          {text.basis && <Badge label={text.basis} />}
        </View>
        <Text variant="label" className="font-normal">
          {text.reason}
        </Text>
      </View>
      <View className="gap-3 p-4">
        <View className="-mr-3 flex-row flex-wrap gap-y-3">
          <NotedFigure figure={text.limit} large testID="walk-away-rent" />
          <NotedFigure figure={text.offer} large testID="opening-offer" />
          <NotedFigure figure={text.chance} large testID="chance">
            <ChanceBar chance={appraisal.answer.chance ?? 0} fill={fill} />
          </NotedFigure>
          <NotedFigure figure={text.payback} large testID="payback" />
        </View>
        <Cautions />
        <Text variant="caption">{text.assumes}</Text>
        <View className="flex-row gap-2">
          <Button
            label={strings.editPlan}
            variant="outline"
            size="small"
            className="flex-1"
            onPress={openPlan}
          />
          <Button {...next} size="small" className="flex-1" />
        </View>
      </View>
    </Card>
  );
}

function LimitSoFar({ label, value, note }: LabelledFigure): ReactElement {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
      <Text variant="label">{label}</Text>
      <Amount text={value ?? note} variant={value ? "title" : "heading"} testID="walk-away-rent" />
    </View>
  );
}

function DealEntry({ openPlan, onDone }: { openPlan(): void; onDone(): void }): ReactElement {
  const [{ appraisal }, language, strings] = [
    useShownReport(),
    useLanguage(),
    useStrings(answerStrings),
  ];
  const { reason, limit, assumes } = verdictText(appraisal, language);
  const { faults, setDrafts } = use(DraftsContext);
  const [asked, setAsked] = useState(false);
  const incomplete = appraisal.answer.verdict === "needs_terms";

  function finish(): void {
    setAsked(true);
    if (incomplete || faults.length > 0) return;
    Keyboard.dismiss();
    setDrafts({});
    onDone();
  }

  return (
    <Card flush testID="verdict-card">
      <View className="gap-3 p-4">
        <View>
          <Text variant="heading" role="heading">
            {verdictStrings[language].titles.needs_terms}
          </Text>
          <Text variant="caption">{strings.entryHint}</Text>
        </View>
        <DealFacts />
        {asked && incomplete && <Notice tone="destructive" message={reason} />}
        <View className="flex-row gap-2">
          <Button
            label={strings.allTerms}
            variant="outline"
            size="small"
            className="flex-1"
            onPress={openPlan}
          />
          <Button label={strings.seeVerdict} size="small" className="flex-1" onPress={finish} />
        </View>
      </View>
      {limit && (
        <View className="gap-1 bg-muted px-4 py-3">
          <LimitSoFar {...limit} />
          <Text variant="caption">{assumes}</Text>
        </View>
      )}
    </Card>
  );
}

interface VerdictCardProps {
  onShare(): void;
  /** The fields have given way to the verdict, which may begin above the screen. */
  onAnswer(): void;
}

/** The verdict, or the few facts that it still needs. Half a typed rent gets no verdict. */
export function VerdictCard({ onShare, onAnswer }: VerdictCardProps): ReactElement {
  const [{ report, appraisal }, strings] = [useShownReport(), useStrings(answerStrings)];
  const [form, setTerm] = [useDraftForm(), useSetTerm()];
  const entering =
    appraisal.answer.verdict === "needs_terms" || Object.keys(form.drafts).length > 0;

  function openPlan(): void {
    if (form.faults.length === 0) form.setDrafts({});
    router.push(ROUTES.reportPlan(report.id));
  }

  const next =
    appraisal.answer.verdict === "survey_first" && report.radiusKm !== null
      ? { label: strings.survey, onPress: () => router.push(ROUTES.survey(report.id)) }
      : { label: strings.share, onPress: onShare };
  return (
    <DraftsContext value={form}>
      {appraisal.plan.defaultsChanged && (
        <Notice
          title={strings.defaultsChanged}
          message={strings.defaultsChangedHint}
          action={{ label: strings.dismiss, onPress: () => setTerm("defaultsChanged", undefined) }}
        />
      )}
      {entering ? (
        <DealEntry onDone={onAnswer} openPlan={openPlan} />
      ) : (
        <Verdict openPlan={openPlan} next={next} />
      )}
    </DraftsContext>
  );
}
