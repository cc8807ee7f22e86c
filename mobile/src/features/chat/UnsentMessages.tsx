import type { Message } from "@hotel-invest/common/conversations";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ActionRow, Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useOnline, useSignedIn } from "@/redux/hooks";
import { openSignIn } from "@/services/navigation";
import { Bubble } from "./Bubble";
import { chatStrings } from "./chat.strings";
import { useChatOutbox } from "./useSending";

/** What waits in the outbox. A poll may bring a message before its sender hears that it arrived. */
export function UnsentMessages({
  conversationId,
  shown,
}: {
  conversationId: string;
  shown: Message[];
}): ReactElement {
  const strings = useStrings(chatStrings);
  const [online, signedIn] = [useOnline(), useSignedIn()];
  const { jobs, retry, discard } = useChatOutbox(conversationId);
  const unsent = jobs.filter(({ id }) => !shown.some(({ clientId }) => clientId === id));
  return (
    <View>
      {unsent.map(({ id, request, failure }) => (
        <Bubble key={id} own text={request.data.text} imageUrl={request.data.imageUrl}>
          {failure ? (
            <>
              <Text variant="caption" tone="destructive" role="alert">
                {strings.notSent} · {failure.message}
              </Text>
              <ActionRow
                actions={[
                  { label: strings.discard, onPress: () => discard(id) },
                  { label: strings.retry, onPress: () => retry(id) },
                ]}
              />
            </>
          ) : !signedIn ? (
            <ActionRow actions={[{ label: strings.signInToSend, onPress: () => openSignIn() }]} />
          ) : (
            <Text variant="caption">{online ? strings.sending : strings.waiting}</Text>
          )}
        </Bubble>
      ))}
    </View>
  );
}
