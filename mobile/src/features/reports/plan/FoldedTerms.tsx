import { formatYuan, type Language } from "@hotel-invest/common";
import type { Appraisal, NumericTerm } from "@hotel-invest/common/lease";
import { formatFigure } from "@hotel-invest/common/report";
import { roundSum, wholePercent } from "@hotel-invest/common/report-text";
import { use, useState, type ReactElement } from "react";
import { View } from "react-native";
import { Icon, ListGroup, Section, Text, Touchable } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { DraftsContext } from "./drafts";
import { formStrings } from "./form.strings";
import { TermField } from "./TermField";

interface Group {
  title: string;
  /** What the group comes to, so that it need not be opened to be checked. */
  summary: string;
  terms: NumericTerm[];
}

/** Every term that `DealFacts` and the plan screen don't keep in view. */
function groupsOf({ plan, costs, adr, occupancy, market }: Appraisal, language: Language): Group[] {
  const strings = formStrings[language];
  const sum = (cents: number): string => roundSum(cents, language);
  const only = (shown: boolean | undefined, ...terms: NumericTerm[]): NumericTerm[] =>
    shown ? terms : [];
  return [
    {
      title: strings.groups.trading,
      summary: `${wholePercent(occupancy.value)} · ${adr ? formatYuan(adr.value) : "—"}`,
      terms: [
        "occupancy",
        ...only(market.adr !== null, "adrCents"),
        "otherIncomeShare",
        "adrGrowth",
        "rampStart",
        "rampStep",
      ],
    },
    plan.takeover
      ? {
          title: strings.groups.refit,
          summary: sum(costs.refitCents),
          terms: ["refitCents", "worksMonths"],
        }
      : {
          title: strings.groups.outlay,
          summary: sum(costs.upfrontCents),
          terms: ["upfrontCents", "fitOutCents", "joiningFeeCents", "openingCostCents"],
        },
    {
      title: strings.groups.running,
      summary: strings.running(
        sum(costs.yearlyFixedCostCents),
        formatYuan(costs.costPerNightCents),
      ),
      terms: [
        "yearlyFixedCostCents",
        "yearlyStaffCents",
        "yearlyEnergyCents",
        "yearlyUpkeepCents",
        "costPerNightCents",
        "costGrowth",
      ],
    },
    {
      title: strings.groups.fees,
      summary: strings.ofRevenue(
        formatFigure(costs.revenueShare + costs.vatShare, "share", language),
      ),
      terms: [
        "revenueShare",
        "franchiseShare",
        "otaShare",
        "otaCommission",
        "reserveShare",
        "vatShare",
      ],
    },
    {
      title: strings.groups.lease,
      summary: strings.paidAhead(costs.depositMonths, costs.rentAheadMonths),
      terms: [
        "rentRise",
        "rentRiseEveryMonths",
        "depositMonths",
        "rentAheadMonths",
        "contributionCents",
        ...only(plan.takeover, "rentFreeMonths", ...only(plan.rent?.per !== "sqmDay", "areaSqm")),
      ],
    },
    {
      title: strings.groups.loan,
      summary: costs.loanCents > 0 ? sum(costs.loanCents) : strings.none,
      terms: ["loanCents", "loanRate", "loanMonths"],
    },
  ];
}

function FoldedGroup({ title, summary, terms }: Group): ReactElement {
  const [{ plan, unusual }, strings] = [useShownReport().appraisal, useStrings(formStrings)];
  const { drafts } = use(DraftsContext);
  const needsCheck = terms.some((name) => unusual[name] ?? drafts[name]?.fault);
  const [open, setOpen] = useState(needsCheck);
  const typed = terms.filter((name) => plan[name] !== undefined).length;
  return (
    <View>
      <Touchable
        className="min-h-14 flex-row items-center gap-2 px-4 py-2"
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      >
        <View className="flex-1">
          <Text>{title}</Text>
          <Text variant="caption">{summary}</Text>
        </View>
        {(needsCheck || typed > 0) && (
          <Text variant="caption" tone={needsCheck ? "warning" : "muted"}>
            {needsCheck ? strings.check : strings.typed(typed)}
          </Text>
        )}
        <Icon name={open ? "chevron-up" : "chevron-down"} color="muted-foreground" size={18} />
      </Touchable>
      {open && (
        <View className="gap-3 px-4 pb-4">
          {terms.map((name) => (
            <TermField key={name} name={name} />
          ))}
        </View>
      )}
    </View>
  );
}

export function FoldedTerms(): ReactElement {
  const [{ appraisal }, language, strings] = [
    useShownReport(),
    useLanguage(),
    useStrings(formStrings),
  ];
  return (
    <Section title={strings.assumptions} hint={strings.assumptionsHint}>
      <ListGroup>
        {groupsOf(appraisal, language).map((group) => (
          <FoldedGroup key={group.title} {...group} />
        ))}
      </ListGroup>
    </Section>
  );
}
