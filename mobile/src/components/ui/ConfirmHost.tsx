import { useEffect } from "react";
import { Alert } from "react-native";
import { useStrings } from "@/i18n";
import { useQuestion } from "./confirm";
import { kitStrings } from "./kit.strings";

/** The system's alert, since nothing that the app draws can show above a system sheet. */
export function ConfirmHost(): null {
  const pending = useQuestion();
  const { cancel } = useStrings(kitStrings);
  useEffect(() => {
    if (!pending) return;
    const { title, message, confirmLabel, cancelLabel = cancel, destructive } = pending.question;
    Alert.alert(title, message, [
      { text: cancelLabel, style: "cancel", onPress: () => pending.answer(false) },
      {
        text: confirmLabel,
        style: destructive ? "destructive" : "default",
        onPress: () => pending.answer(true),
      },
    ]);
  }, [pending, cancel]);
  return null;
}
