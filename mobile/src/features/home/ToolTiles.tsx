import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Icon, Text, Touchable } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { homeStrings } from "./home.strings";

/** Each name is also the route that its tile opens. */
const TILES = [
  { name: "listings", icon: "business-outline" },
  { name: "industry", icon: "stats-chart-outline" },
  { name: "brands", icon: "ribbon-outline" },
  { name: "operations", icon: "pulse-outline" },
  { name: "clients", icon: "briefcase-outline" },
  { name: "mall", icon: "storefront-outline" },
  { name: "academy", icon: "school-outline" },
  { name: "events", icon: "calendar-outline" },
] as const;

export function ToolTiles(): ReactElement {
  const { tiles } = useStrings(homeStrings);
  return (
    <View className="-mx-2 flex-row flex-wrap gap-y-3">
      {TILES.map(({ name, icon }) => (
        <Touchable
          key={name}
          className="w-1/4 items-center gap-1.5 px-0.5"
          onPress={() => router.navigate(ROUTES[name])}
        >
          <View className="h-12 w-12 items-center justify-center rounded-lg bg-accent">
            <Icon name={icon} size={24} color="primary" />
          </View>
          <Text variant="caption" tone="default" className="text-center">
            {tiles[name]}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
