import { BottomSheet } from "@expo/ui/community/bottom-sheet";
import { useIsFocused } from "expo-router";
import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStrings } from "@/i18n";
import { ThemeRoot, useColors } from "@/theme";
import { AboveScreens } from "./AboveScreens";
import { IconButton } from "./Button";
import { kitStrings } from "./kit.strings";
import { SHEET_FRAME, SheetTitle } from "./sheet-parts";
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

/** Room for the drag handle, and for a strip of the screen behind. */
const HEADROOM = 72;

/** The system's own sheet on a phone, and a drawer in a browser. */
export function Sheet(props: SheetProps): ReactElement | null {
  // It would cover Sign-in or Membership, should one open over this screen.
  const focused = useIsFocused();
  return props.open && focused ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, tall, children }: SheetProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const room = useWindowDimensions().height - top - bottom - HEADROOM;
  const { close } = useStrings(kitStrings);
  const { card } = useColors();
  // A drag hides the sheet before its owner is asked. If the owner keeps it open, it comes back.
  const [dismissals, setDismissals] = useState(0);
  return (
    <AboveScreens>
      <BottomSheet
        key={dismissals}
        enablePanDownToClose
        backgroundStyle={[SHEET_FRAME, { backgroundColor: card }]}
        onClose={() => {
          onClose();
          setDismissals(dismissals + 1);
        }}
      >
        <ThemeRoot className="">
          <View style={tall ? { height: room } : { maxHeight: room }}>
            <View className="flex-row items-center pb-2 pl-4 pr-2">
              <View className="flex-1">
                <SheetTitle>
                  <Text variant="heading" role="heading">
                    {title}
                  </Text>
                </SheetTitle>
              </View>
              <IconButton icon="close" label={close} onPress={onClose} />
            </View>
            {tall ? (
              <View className="flex-1">{children}</View>
            ) : (
              <ScrollView
                nestedScrollEnabled
                keyboardShouldPersistTaps="handled"
                className="grow-0"
              >
                <View className="gap-4 px-4 pb-4">{children}</View>
              </ScrollView>
            )}
            {footer ? <View className="gap-2 border-t border-border p-4">{footer}</View> : null}
          </View>
        </ThemeRoot>
      </BottomSheet>
    </AboveScreens>
  );
}
