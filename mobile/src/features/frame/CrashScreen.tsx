import { router, type ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { Button, EmptyState, Screen } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { frameStrings } from "./frame.strings";

/** Stands in for a screen that failed to draw. The rest of the app, and its outbox, carry on. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const strings = useStrings(frameStrings);
  return (
    <Screen title={strings.crashed}>
      <EmptyState
        icon="alert-circle-outline"
        title={strings.crashedHint}
        action={{ label: strings.tryAgain, onPress: retry }}
      />
      <Button
        label={strings.goHome}
        variant="ghost"
        onPress={() => router.dismissTo(ROUTES.home)}
      />
    </Screen>
  );
}
