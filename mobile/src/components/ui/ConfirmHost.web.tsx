import * as Dialog from "@rn-primitives/dialog";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStrings } from "@/i18n";
import { ThemeRoot } from "@/theme";
import { Button } from "./Button";
import { useQuestion } from "./confirm";
import { kitStrings } from "./kit.strings";
import { AboveScreens } from "./AboveScreens";
import { Text } from "./Text";

export function ConfirmHost(): ReactElement | null {
  const pending = useQuestion();
  const { cancel } = useStrings(kitStrings);
  if (!pending) return null;
  const { title, message, confirmLabel, cancelLabel = cancel, destructive } = pending.question;
  const decline = (): void => pending.answer(false);
  return (
    <AboveScreens>
      <Dialog.Root open onOpenChange={decline} asChild>
        {/* A sheet is at 1000. */}
        <ThemeRoot className="fixed inset-0 z-[1001] items-center justify-center bg-scrim/50">
          <Dialog.Content className="w-[400px] max-w-[88vw] gap-3 rounded-2xl border border-border bg-card p-5">
            <Dialog.Title asChild>
              <Text variant="heading" role="heading">
                {title}
              </Text>
            </Dialog.Title>
            {message ? (
              <Dialog.Description asChild>
                <Text tone="muted">{message}</Text>
              </Dialog.Description>
            ) : null}
            <View className="flex-row gap-3 pt-2">
              <Button label={cancelLabel} variant="outline" className="flex-1" onPress={decline} />
              <Button
                label={confirmLabel}
                variant={destructive ? "destructive" : "primary"}
                className="flex-1"
                onPress={() => pending.answer(true)}
              />
            </View>
          </Dialog.Content>
        </ThemeRoot>
      </Dialog.Root>
    </AboveScreens>
  );
}
