import type { ReactElement } from "react";
import { View } from "react-native";
import { cn, Icon, Text, Touchable } from "@/components/ui";
import { useStrings } from "@/i18n";
import { listingStrings } from "./listings.strings";

const VIEWS = ["list", "map"] as const;
export type ListingView = (typeof VIEWS)[number];

interface ViewSwitchProps {
  value: ListingView;
  onChange(view: ListingView): void;
}

/** A pill that floats over the listings, and shows which of the two views is open. */
export function ViewSwitch({ value, onChange }: ViewSwitchProps): ReactElement {
  const strings = useStrings(listingStrings);
  return (
    <View
      role="tablist"
      className="absolute bottom-3 flex-row self-center rounded-full border border-border bg-card p-1 shadow-md"
    >
      {VIEWS.map((view) => {
        const chosen = view === value;
        return (
          <Touchable
            key={view}
            role="tab"
            aria-selected={chosen}
            className={cn(
              "min-h-11 flex-row items-center gap-1.5 rounded-full px-4",
              chosen && "bg-accent",
            )}
            onPress={() => onChange(view)}
          >
            <Icon
              name={chosen ? view : `${view}-outline`}
              size={18}
              color={chosen ? "primary" : "muted-foreground"}
            />
            <Text variant="label" tone={chosen ? "primary" : "muted"}>
              {strings[view]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
