import type { ReactElement } from "react";
import { IconButton } from "@/components/ui";
import { useStrings } from "@/i18n";
import { placeStrings } from "./places.strings";

export function LocateButton({
  locating,
  onPress,
}: {
  locating: boolean;
  onPress(): void;
}): ReactElement {
  return (
    <IconButton
      floating
      icon={locating ? "navigate" : "navigate-outline"}
      color={locating ? "primary" : "foreground"}
      label={useStrings(placeStrings).locate}
      aria-busy={locating}
      onPress={onPress}
    />
  );
}
