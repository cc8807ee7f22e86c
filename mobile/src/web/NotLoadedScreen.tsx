import type { ReactElement } from "react";
import { EmptyState, Screen } from "@/components/ui";
import { frameStrings } from "@/features/frame/frame.strings";
import { useStrings } from "@/i18n";

/** A browser remembers that a script failed to arrive, so only a reload can fetch it again. */
export function NotLoadedScreen(): ReactElement {
  const strings = useStrings(frameStrings);
  return (
    <Screen title={strings.notLoaded}>
      <EmptyState
        icon="cloud-offline-outline"
        title={strings.notLoadedHint}
        action={{ label: strings.reload, onPress: () => location.reload() }}
      />
    </Screen>
  );
}
