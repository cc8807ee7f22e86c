import { describeIssue, faultText } from "@hotel-invest/common";
import { messageTextSchema } from "@hotel-invest/common/conversations";
import { useState, type ReactElement } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, Input, Text, useErrorMessage, useLeaveGuard } from "@/components/ui";
import { usePickPhotos } from "@/features/uploads/usePickPhotos";
import { useLanguage, useStrings } from "@/i18n";
import { chatStrings } from "./chat.strings";
import type { Content } from "./useSending";

/** `send` rejects only if the message could not even be queued. */
export function Composer({ send }: { send(content: Content): Promise<void> }): ReactElement {
  const strings = useStrings(chatStrings);
  const language = useLanguage();
  const messageOf = useErrorMessage();
  const pickPhotos = usePickPhotos();
  const { bottom } = useSafeAreaInsets();
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<string>();
  const blank = text.trim() === "";
  useLeaveGuard(!blank);

  function sendText(): void {
    const parsed = messageTextSchema.safeParse(text, { error: describeIssue });
    if (!parsed.success) return setProblem(faultText(parsed.error.issues[0].message, language));
    setProblem(undefined);
    setText("");
    send({ text: parsed.data }).catch((error) => {
      setText((typedSince) => text + typedSince);
      setProblem(messageOf(error));
    });
  }

  async function sendImage(): Promise<void> {
    const picked = await pickPhotos(1);
    setProblem(picked.problem);
    for (const imageUrl of picked.uris)
      await send({ imageUrl }).catch((error) => setProblem(messageOf(error)));
  }

  return (
    <View className="gap-1 border-t border-border px-2 pt-2" style={{ paddingBottom: bottom + 8 }}>
      {problem ? (
        <Text variant="caption" tone="destructive" role="alert" className="px-2">
          {problem}
        </Text>
      ) : null}
      <View className="flex-row items-center gap-1">
        <IconButton icon="image-outline" label={strings.addImage} onPress={sendImage} />
        <Input
          label={strings.message}
          placeholder={strings.message}
          multiline
          numberOfLines={Platform.OS === "web" ? 1 : undefined}
          className="max-h-32 flex-1"
          value={text}
          onChangeText={setText}
        />
        <IconButton
          icon="arrow-up"
          label={strings.send}
          color="primary-foreground"
          className="ml-1 bg-primary"
          disabled={blank}
          onPress={sendText}
        />
      </View>
    </View>
  );
}
