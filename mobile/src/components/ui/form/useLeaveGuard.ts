import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useStrings } from "@/i18n";
import { confirm } from "../confirm";
import { kitStrings } from "../kit.strings";

/** Asks before leaving a screen with unsaved text. Call what it returns before leaving after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation();
  const strings = useStrings(kitStrings);
  const released = useRef(false);
  const question = {
    title: strings.discardTitle,
    message: strings.discardMessage,
    confirmLabel: strings.discard,
    cancelLabel: strings.keepEditing,
    destructive: true,
  };
  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    released.current = true;
  };
}
