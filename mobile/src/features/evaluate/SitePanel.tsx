import { RADII_KM, type RadiusKm } from "@hotel-invest/common/report";
import { skipToken } from "@reduxjs/toolkit/query";
import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Button, cn, Notice, Segmented, Skeleton, useErrorMessage } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useOnline } from "@/redux/hooks";
import { CityReportButton } from "./CityReportButton";
import { canReport, CoverageSummary } from "./CoverageSummary";
import { useSiteCoverageQuery } from "./evaluate.api";
import { evaluateStrings } from "./evaluate.strings";
import { PanelHeader } from "./PanelHeader";
import { RunControls } from "./RunControls";
import type { Site } from "./useSite";

interface SitePanelProps {
  site: Site | null;
  radiusKm: RadiusKm;
  /** Shown in place of the coverage while there is no site. */
  guidance: ReactNode;
  /** Down to its header. */
  folded: boolean;
  onFold(folded: boolean): void;
  onRadius(radiusKm: RadiusKm): void;
  onConfirm(): void;
}

/** The sheet under the map: where, how wide, what the report will hold, and Run. */
export function SitePanel({
  site,
  radiusKm,
  guidance,
  folded,
  onFold,
  onRadius,
  onConfirm,
}: SitePanelProps): ReactElement {
  const strings = useStrings(evaluateStrings);
  const errorMessage = useErrorMessage();
  const online = useOnline();
  const circle = site && { lat: site.lat, lng: site.lng, radiusKm };
  const {
    currentData: coverage,
    error,
    isFetching,
    refetch,
  } = useSiteCoverageQuery(circle ?? skipToken);

  function details(): ReactNode {
    if (!site) return guidance;
    if (site.rough) return <Notice tone="warning" message={strings.rough} />;
    if (coverage) return <CoverageSummary coverage={coverage} />;
    if (!online) return null;
    if (error && !isFetching) {
      const action = { label: strings.retry, onPress: () => void refetch() };
      return <Notice tone="destructive" message={errorMessage(error)} action={action} />;
    }
    return (
      <View role="progressbar" aria-label={strings.checking}>
        <Skeleton className="h-[94px]" />
      </View>
    );
  }

  const cityReport = <CityReportButton pinCityCode={coverage?.cityCode ?? null} />;
  return (
    <>
      <PanelHeader {...{ site, coverage, folded, onFold }} />
      <ScrollView className={cn("shrink grow-0", folded && "hidden")}>
        <View className="gap-3 px-4">
          <Segmented
            label={strings.radius}
            options={RADII_KM.map((km) => ({ value: km, label: strings.km(km) }))}
            value={radiusKm}
            onChange={onRadius}
          />
          {details()}
        </View>
      </ScrollView>
      <View className={cn("px-4 pb-2.5 pt-3", folded && "hidden")}>
        {site?.rough ? (
          <View className="flex-row gap-2 pb-1.5">
            {cityReport}
            <Button label={strings.confirmPin} className="flex-1" onPress={onConfirm} />
          </View>
        ) : (
          <RunControls
            label={strings.run}
            request={circle && { ...circle, name: site.label, plan: site.plan }}
            disabled={!coverage || !canReport(coverage)}
            beside={cityReport}
          />
        )}
      </View>
    </>
  );
}
