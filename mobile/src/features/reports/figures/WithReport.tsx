import type { IndicatorId } from "@hotel-invest/common/report";
import type { AppraisedReport } from "@hotel-invest/common/lease";
import { useIsFocused, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState, type PropsWithChildren, type ReactElement } from "react";
import { QueryView, Screen, SignedInOnly } from "@/components/ui";
import { useUser } from "@/redux/hooks";
import { useAppraisedReport } from "../library/useReports";
import { IndicatorSheet } from "./IndicatorSheet";
import { ExplainContext, ReportContext, useShownReport } from "./report-context";

/** Loads the route's report for a screen about it. `title` heads the screen until then. */
export function WithReport({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAppraisedReport(useUser() ? id : undefined);
  const [explained, explain] = useState<IndicatorId | null>(null);
  // A screen that is covered, as the report is while its plan is typed, isn't drawn again.
  const [site, show] = useState(query.currentData);
  const covered = !useIsFocused() && site !== undefined && query.currentData !== undefined;
  if (!covered && site !== query.currentData) show(query.currentData);

  if (!site) {
    return (
      <Screen title={title}>
        <SignedInOnly>
          <QueryView query={query}>{() => null}</QueryView>
        </SignedInOnly>
      </Screen>
    );
  }
  return (
    <ReportContext value={site}>
      <ExplainContext value={explain}>{children}</ExplainContext>
      {explained && <IndicatorSheet id={explained} onClose={() => explain(null)} />}
    </ReportContext>
  );
}

/** Drawn after the rest of the screen, so that charts never hold up the answer or a keystroke. */
export function Unhurried({ children }: PropsWithChildren): ReactElement | null {
  const site = useDeferredValue<AppraisedReport | null>(useShownReport(), null);
  return site && <ReportContext value={site}>{children}</ReportContext>;
}
