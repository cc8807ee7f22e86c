import { router } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { frameStrings } from "./frame.strings";

export function NotFoundScreen(): ReactElement {
  const strings = useStrings(frameStrings);
  return (
    <Screen title={strings.notFound}>
      <EmptyState
        icon="compass-outline"
        title={strings.notFoundHint}
        action={{ label: strings.goHome, onPress: () => router.replace(ROUTES.home) }}
      />
    </Screen>
  );
}
