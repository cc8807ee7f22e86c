import { usePathname } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStrings } from "@/i18n";
import { goBackFrom } from "@/services/navigation";
import { SampleBadge } from "./Badge";
import { IconButton } from "./Button";
import { cn, COLUMN } from "./cn";
import { AboveKeyboard, FormScroll } from "./keyboard";
import { kitStrings } from "./kit.strings";
import { OfflineBanner } from "./states";
import { Text } from "./Text";
import { useRefresh } from "./useRefresh";

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** The first screen of a tab: a large title, and no way back. */
  tab?: boolean;
  /** The screen's figures are invented. */
  sample?: boolean;
  /** Icon buttons at the header's end. */
  actions?: ReactNode;
}

interface ScreenProps extends HeaderProps, PropsWithChildren {
  /** Holds the main action in view. */
  footer?: ReactNode;
  /** False for a list, map or chat, which then fills the screen edge to edge. */
  scroll?: boolean;
  /** Pull to refresh. It spins until the promise that this returns has settled. */
  onRefresh?(): unknown;
}

function BackButton(): ReactElement {
  const { back } = useStrings(kitStrings);
  const path = usePathname();
  return <IconButton icon="chevron-back" label={back} onPress={() => goBackFrom(path)} />;
}

function Header({ title, subtitle, tab, sample, actions }: HeaderProps): ReactElement {
  return (
    <View className="border-b border-border">
      <View
        className={cn(COLUMN, "min-h-14 flex-row items-center gap-1 pr-2", tab ? "pl-4" : "pl-1")}
      >
        {!tab && <BackButton />}
        <View className="flex-1">
          <Text variant={tab ? "title" : "heading"} role="heading" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {sample && (
          <View className={cn(!actions && "pr-2")}>
            <SampleBadge />
          </View>
        )}
        {actions}
      </View>
    </View>
  );
}

/** The frame of every screen: safe areas, header, offline banner, keyboard and gutters. */
export function Screen({
  footer,
  scroll = true,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefresh(onRefresh);
  // The tab bar already keeps clear of the home bar.
  const bottom = header.tab ? 0 : insets.bottom;
  const footerBar = footer ? (
    <View className="border-t border-border bg-background" style={{ paddingBottom: bottom }}>
      <View className={cn(COLUMN, "gap-2 px-4 py-3")}>{footer}</View>
    </View>
  ) : null;
  const top = (
    <View style={{ paddingTop: insets.top }}>
      <Header {...header} />
      <OfflineBanner />
    </View>
  );
  return (
    <View className="flex-1 bg-background">
      {scroll ? (
        <>
          {top}
          <FormScroll
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={{ paddingBottom: 16 + (footer ? 0 : bottom) }}
          >
            <View className={cn(COLUMN, "gap-4 p-4")}>{children}</View>
          </FormScroll>
          {footerBar}
        </>
      ) : (
        <AboveKeyboard>
          {top}
          <View className={cn(COLUMN, "flex-1")}>{children}</View>
          {footerBar}
        </AboveKeyboard>
      )}
    </View>
  );
}
