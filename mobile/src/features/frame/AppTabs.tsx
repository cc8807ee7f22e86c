import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/components/ui";
import { useUnreadBadgeOn } from "@/features/account/useUnreadBadgeOn";
import { useUnreadCount } from "@/features/chat/conversations.api";
import { useStrings } from "@/i18n";
import { useColors } from "@/theme";
import { frameStrings } from "./frame.strings";

const TABS = [
  { name: "index", icon: "home" },
  { name: "listings", icon: "business" },
  { name: "evaluate", icon: "locate" },
  { name: "messages", icon: "chatbubbles" },
  { name: "me", icon: "person" },
] as const;

export function AppTabs(): ReactElement {
  const strings = useStrings(frameStrings);
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const unread = useUnreadCount();
  const [badgeOn] = useUnreadBadgeOn();
  const badge = unread > 99 ? "99+" : unread;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors["muted-foreground"],
        tabBarStyle: { height: 56 + bottom },
        tabBarLabelStyle: { fontSize: 11, lineHeight: 16 },
        tabBarBadgeStyle: { backgroundColor: colors.destructive, color: colors.background },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title: strings.tabs[name],
            tabBarBadge: name === "messages" && badgeOn && unread > 0 ? badge : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? "primary" : "muted-foreground"}
                size={24}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
