import { useIsFocused } from "expo-router";
import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { Modal, Platform, Pressable, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStrings } from "@/i18n";
import { ThemeRoot } from "@/theme";
import { IconButton } from "./Button";
import { cn, COLUMN } from "./cn";
import { AboveKeyboard } from "./keyboard";
import { kitStrings } from "./kit.strings";
import { SheetPanel, SheetRoot } from "./SheetPanel";
import { Text } from "./Text";

interface SheetProps extends PropsWithChildren {
  open: boolean;
  title: string;
  onClose(): void;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Nearly full height and not scrolling, for content that is a list of its own. */
  tall?: boolean;
}

export function Sheet({
  open,
  title,
  onClose,
  footer,
  tall,
  children,
}: SheetProps): ReactElement | null {
  const { top, bottom } = useSafeAreaInsets();
  const { close } = useStrings(kitStrings);
  // A modal would cover Sign-in or Membership, should one open over this screen.
  const focused = useIsFocused();
  if (!open || !focused) return null;
  const header = (
    <View className="flex-row items-center py-2 pl-4 pr-2">
      <Text variant="heading" role="heading" className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label={close} onPress={onClose} />
    </View>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === "web" ? "none" : "fade"}
      aria-label={title}
      onRequestClose={onClose}
    >
      <SheetRoot>
        <ThemeRoot>
          <AboveKeyboard>
            <View className="flex-1 justify-end" style={{ paddingTop: top + 48 }}>
              <Pressable
                accessible={false}
                tabIndex={-1}
                className="absolute inset-0 bg-scrim/50"
                onPress={onClose}
              />
              <SheetPanel
                header={header}
                onClose={onClose}
                className={cn(
                  COLUMN,
                  "shrink rounded-t-2xl border-t border-border bg-card",
                  tall && "flex-1",
                )}
                style={{ paddingBottom: bottom }}
              >
                {tall ? (
                  <View className="flex-1">{children}</View>
                ) : (
                  <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
                    <View className="gap-4 px-4 pb-4">{children}</View>
                  </ScrollView>
                )}
                {footer ? <View className="gap-2 border-t border-border p-4">{footer}</View> : null}
              </SheetPanel>
            </View>
          </AboveKeyboard>
        </ThemeRoot>
      </SheetRoot>
    </Modal>
  );
}
