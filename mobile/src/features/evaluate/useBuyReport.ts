import { isSameScope, type ReportRequest, type SiteReport } from "@hotel-invest/common/report";
import { confirm, toast } from "@/components/ui";
import { useEntitlements } from "@/features/membership/entitlements.api";
import { fetchReportList, useCreateReportMutation } from "@/features/reports/reports.api";
import { useStrings } from "@/i18n";
import { useAppDispatch, useStoredValue } from "@/redux/hooks";
import { usePaidRequest } from "@/redux/usePaidRequest";
import { isUnanswered, type ApiFailure } from "@/services/failure";
import { evaluateStrings } from "./evaluate.strings";

/** Spends no credit that the user didn't expect to. Resolves to null if nothing was bought. */
export function useBuyReport(): (request: ReportRequest) => Promise<SiteReport | null> {
  const strings = useStrings(evaluateStrings);
  const dispatch = useAppDispatch();
  const { isMember } = useEntitlements();
  const [createReport] = useCreateReportMutation();
  const sendOnce = usePaidRequest("siteReport");
  const [unanswered, setUnanswered] = useStoredValue<ReportRequest | null>("unanswered-run", null);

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

  /** The very same request is safe under its key. One for a pin a few steps away is not. */
  async function wasBoughtUnanswered(request: ReportRequest): Promise<boolean> {
    const isRepeat = JSON.stringify(unanswered) === JSON.stringify(request);
    if (!unanswered || isRepeat || !isSameScope(unanswered, request)) return false;
    return (await dispatch(fetchReportList)).some((report) => isSameScope(report, request));
  }

  return async (request) => {
    if (await wasBoughtUnanswered(request)) {
      await setUnanswered(undefined);
      toast(strings.alreadyBought);
      return null;
    }
    await setUnanswered(request);
    const report = await (isMember ? sendAsMember : send)(request).catch(async (failure) => {
      if (!isUnanswered(failure)) await setUnanswered(undefined);
      throw failure;
    });
    await setUnanswered(undefined);
    return report;
  };
}
