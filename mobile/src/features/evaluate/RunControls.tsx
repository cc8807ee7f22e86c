import { isSameScope, type ReportRequest } from "@hotel-invest/common/report";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Button, Notice, Text } from "@/components/ui";
import { useEntitlements } from "@/features/membership/entitlements.api";
import { useSavedReports } from "@/features/reports/library/useReports";
import { useStrings } from "@/i18n";
import { useOnline, useSignedIn } from "@/redux/hooks";
import { evaluateStrings } from "./evaluate.strings";
import { OwnedReportButton } from "./OwnedReportButton";
import { useRunReport } from "./useRunReport";

interface RunControlsProps {
  label: string;
  /** Null while there is nothing to report on. */
  request: ReportRequest | null;
  /** For a request that the server would refuse. */
  disabled?: boolean;
  /** A lesser button beside Run. */
  beside?: ReactNode;
  /** Called before a report opens. */
  onLeave?(): void;
}

function useCostLine(): string {
  const strings = useStrings(evaluateStrings);
  const { creditsLeft, isMember } = useEntitlements();
  const [online, signedIn] = [useOnline(), useSignedIn()];
  if (!online) return strings.offline;
  if (!signedIn) return strings.guestCost;
  if (isMember) return strings.memberCost;
  return creditsLeft === undefined
    ? strings.cost
    : `${strings.cost} · ${strings.balance(creditsLeft)}`;
}

/** Run and its cost. A report that the user already has for the same spot leads, since it is free. */
export function RunControls({
  label,
  request,
  disabled,
  beside,
  onLeave,
}: RunControlsProps): ReactElement {
  const strings = useStrings(evaluateStrings);
  const online = useOnline();
  const { run, running, failure } = useRunReport(request, onLeave);
  const { reports } = useSavedReports();
  const owned = reports.filter((report) =>
    request?.previousId
      ? report.previousId === request.previousId
      : request && isSameScope(report, request),
  );
  return (
    <View className="gap-2">
      {failure && (
        <Notice
          tone="destructive"
          message={
            failure.status === 0 ? `${failure.message} ${strings.safeToRetry}` : failure.message
          }
        />
      )}
      {request && owned.length > 0 && <OwnedReportButton {...{ owned, request, onLeave }} />}
      <View className="flex-row gap-2">
        {beside}
        <Button
          label={label}
          variant={owned.length > 0 ? "secondary" : "primary"}
          className="flex-1"
          loading={running}
          disabled={!request || disabled || !online}
          onPress={() => void run()}
        />
      </View>
      <Text variant="caption" testID="report-cost" className="text-center">
        {useCostLine()}
      </Text>
    </View>
  );
}
