import type { IndicatorId } from "@hotel-invest/common/report";
import { useLocalSearchParams } from "expo-router";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { QueryView, Screen, SignedInOnly } from "@/components/ui";
import { useUser } from "@/redux/hooks";
import { useSite } from "../library/useReports";
import { IndicatorSheet } from "./IndicatorSheet";
import { ExplainContext, SiteContext } from "./site-context";

/** Loads the route's report for a screen about it. `title` heads the screen until then. */
export function SiteScreen({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSite(useUser() ? id : undefined);
  const [explained, explain] = useState<IndicatorId | null>(null);
  if (!query.currentData) {
    return (
      <Screen title={title}>
        <SignedInOnly>
          <QueryView query={query}>{() => null}</QueryView>
        </SignedInOnly>
      </Screen>
    );
  }
  return (
    <SiteContext value={query.currentData}>
      <ExplainContext value={explain}>{children}</ExplainContext>
      {explained && <IndicatorSheet id={explained} onClose={() => explain(null)} />}
    </SiteContext>
  );
}
