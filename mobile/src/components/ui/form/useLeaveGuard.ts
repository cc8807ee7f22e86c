import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { useStrings } from "@/i18n";
import { confirm } from "../confirm";
import { kitStrings } from "../kit.strings";
import { askBeforeUnload } from "./unload-guard";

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
  useEffect(() => askBeforeUnload(() => unsaved && !released.current), [unsaved]);
  return () => {
    released.current = true;
  };
}
