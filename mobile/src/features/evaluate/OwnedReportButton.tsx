import type { LeasePlan, ReportRequest, ReportSummary } from "@hotel-invest/common/report";
import { hasTerms } from "@hotel-invest/common/report-text";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { Button, Notice, toast, useErrorMessage } from "@/components/ui";
import { useEditReport } from "@/features/reports/library/useReports";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useCopyReportMutation } from "./evaluate.api";
import { evaluateStrings } from "./evaluate.strings";

interface OwnedReportButtonProps {
  /** The user's reports on this spot, newest first. There is at least one. */
  owned: ReportSummary[];
  request: ReportRequest;
  onLeave?(): void;
}

const termsOf = (plan: LeasePlan = {}): [keyof LeasePlan, unknown][] =>
  (Object.entries(plan) as [keyof LeasePlan, unknown][]).filter(([, value]) => value !== undefined);

/** Opens what the user has paid for. A listing's terms never replace a plan: they go to a copy. */
export function OwnedReportButton({
  owned,
  request,
  onLeave,
}: OwnedReportButtonProps): ReactElement {
  const [strings, language, messageOf] = [
    useStrings(evaluateStrings),
    useLanguage(),
    useErrorMessage(),
  ];
  const [copy, { isLoading, error }] = useCopyReportMutation();
  const terms = termsOf(request.plan);
  const plan: LeasePlan = Object.fromEntries(terms);
  const matching = owned.find((report) =>
    terms.every(([term, value]) => shallowEqual(report.plan?.[term], value)),
  );
  const report = matching ?? owned[0];
  const edit = useEditReport(report.id);

  function open(id: string): void {
    onLeave?.();
    router.push(ROUTES.report(id));
  }

  async function openWithTerms(): Promise<void> {
    if (matching) return open(matching.id);
    if (!hasTerms(report.plan) || !hasTerms(plan)) {
      if (!hasTerms(report.plan)) edit({ terms: plan });
      return open(report.id);
    }
    const { data } = await copy({ id: report.id, name: request.name, plan });
    if (!data) return;
    toast(strings.copied);
    open(data.id);
  }

  return (
    <>
      {error && <Notice tone="destructive" message={messageOf(error)} />}
      <Button
        size="small"
        icon="document-text-outline"
        label={strings.owned(formatDate(report.createdAt, language, "date"))}
        loading={isLoading}
        onPress={() => void openWithTerms()}
      />
    </>
  );
}
