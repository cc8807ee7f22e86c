import { useEffect, type ReactElement } from "react";
import { Alert, Platform, View } from "react-native";
import { useStrings } from "@/i18n";
import { Button } from "./Button";
import { kitStrings } from "./kit.strings";
import { createPrompt } from "./prompt";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

const { ask, usePending } = createPrompt<Question, boolean>(false);

/** Resolves to true if the user agrees. */
export const confirm = ask;

function SystemAlert(): null {
  const pending = usePending();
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

function QuestionSheet(): ReactElement | null {
  const pending = usePending();
  const { cancel } = useStrings(kitStrings);
  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel = cancel, destructive } = pending.question;
  const decline = (): void => pending.answer(false);
  return (
    <Sheet open title={title} onClose={decline}>
      {message ? <Text tone="muted">{message}</Text> : null}
      <View className="flex-row gap-3">
        <Button label={cancelLabel} variant="outline" className="flex-1" onPress={decline} />
        <Button
          label={confirmLabel}
          variant={destructive ? "destructive" : "primary"}
          className="flex-1"
          onPress={() => pending.answer(true)}
        />
      </View>
    </Sheet>
  );
}

/** `Alert.alert` does nothing on the web. */
export const ConfirmHost = Platform.OS === "web" ? QuestionSheet : SystemAlert;
