import {
  isSameScope,
  type ReportRequest,
  type ReportSummary,
  type SiteReport,
} from "@hotel-invest/common/report";
import { confirm, toast } from "@/components/ui";
import { useEntitlements } from "@/features/membership/entitlements.api";
import { useSavedReports } from "@/features/reports/library/useReports";
import { fetchReportList, useCreateReportMutation } from "@/features/reports/reports.api";
import { useStrings } from "@/i18n";
import { useAppDispatch, useStoredValue } from "@/redux/hooks";
import { usePaidRequest } from "@/redux/usePaidRequest";
import { isUnanswered, type ApiFailure } from "@/services/failure";
import { evaluateStrings } from "./evaluate.strings";

interface UnansweredRun {
  request: ReportRequest;
  /** Those that the user had before it. */
  ownedIds: string[];
}

const idsAt = (reports: ReportSummary[], request: ReportRequest): string[] =>
  reports.filter((report) => isSameScope(report, request)).map(({ id }) => id);

/** Spends no credit that the user didn't expect to. Resolves to null if nothing was bought. */
export function useBuyReport(): (request: ReportRequest) => Promise<SiteReport | null> {
  const strings = useStrings(evaluateStrings);
  const dispatch = useAppDispatch();
  const { isMember } = useEntitlements();
  const { reports } = useSavedReports();
  const [createReport] = useCreateReportMutation();
  const sendOnce = usePaidRequest("siteReport");
  const [unanswered, setUnanswered] = useStoredValue<UnansweredRun | null>("unanswered-run", null);

  const send = (request: ReportRequest, payWith?: ReportRequest["payWith"]): Promise<SiteReport> =>
    sendOnce(request, (idempotencyKey) =>
      createReport({ request: { ...request, payWith }, idempotencyKey }).unwrap(),
    );

  async function sendAsMember(request: ReportRequest): Promise<SiteReport | null> {
    try {
      return await send(request, "membership");
    } catch (error) {
      const { code, message } = error as ApiFailure;
      if (code !== "membership_ended" && code !== "too_many_requests") throw error;
      return (await confirm({ ...strings.spendCredit, message })) ? send(request, "credit") : null;
    }
  }

  const isRepeat = (request: ReportRequest): boolean =>
    JSON.stringify(unanswered?.request) === JSON.stringify(request);

  /** The very same request is safe under its key. One for a pin a few steps away is not. */
  async function wasBoughtUnanswered(request: ReportRequest): Promise<boolean> {
    if (!unanswered || isRepeat(request) || !isSameScope(unanswered.request, request)) return false;
    const ids = idsAt(await dispatch(fetchReportList), unanswered.request);
    return ids.some((id) => !unanswered.ownedIds.includes(id));
  }

  return async (request) => {
    if (await wasBoughtUnanswered(request)) {
      await setUnanswered(undefined);
      toast(strings.alreadyBought);
      return null;
    }
    if (!isRepeat(request)) await setUnanswered({ request, ownedIds: idsAt(reports, request) });
    const report = await (isMember ? sendAsMember : send)(request).catch(async (failure) => {
      if (!isUnanswered(failure)) await setUnanswered(undefined);
      throw failure;
    });
    await setUnanswered(undefined);
    return report;
  };
}
