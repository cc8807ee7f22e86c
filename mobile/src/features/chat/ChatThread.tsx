import type { Conversation, Message } from "@hotel-invest/common/conversations";
import type { ReactElement } from "react";
import { FlatList, View } from "react-native";
import { Button, Notice, QueryView, Text } from "@/components/ui";
import { useLanguage, useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { Bubble } from "./Bubble";
import { chatStrings } from "./chat.strings";
import { followsPause, formatWhen, newestFirst } from "./chat.utils";
import { BlockedNotice } from "./ChatActions";
import { Composer } from "./Composer";
import { UnsentMessages } from "./UnsentMessages";
import { useSending } from "./useSending";
import { useThread } from "./useThread";

function SentMessage({
  message,
  previous,
}: {
  message: Message;
  previous?: Message;
}): ReactElement {
  const language = useLanguage();
  return (
    <View>
      {followsPause(message, previous) && (
        <Text variant="caption" className="py-2 text-center">
          {formatWhen(message.sentAt, language, "dateTime")}
        </Text>
      )}
      <Bubble
        own={message.senderId === useUser()?.id}
        text={message.text}
        imageUrl={message.imageUrl}
      />
    </View>
  );
}

export function ChatThread({ conversation }: { conversation: Conversation }): ReactElement {
  const strings = useStrings(chatStrings);
  const { history, showEarlier } = useThread(conversation);
  const { delivered, send } = useSending(conversation.id);
  const messages = newestFirst([...delivered, ...(history.data ?? [])], conversation);
  const peerGone = conversation.peerName === null;
  const start = showEarlier ? (
    <Button label={strings.earlier} variant="ghost" size="small" onPress={showEarlier} />
  ) : (
    messages.length === 0 &&
    !peerGone && (
      <Text variant="caption" className="py-4 text-center">
        {strings.sayHello}
      </Text>
    )
  );
  return (
    <>
      {/* Inverted, so its header is at the bottom, and it stays at the newest message as more come. */}
      <FlatList
        inverted
        data={messages}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <SentMessage message={item} previous={messages[index + 1]} />
        )}
        ListHeaderComponent={<UnsentMessages conversationId={conversation.id} shown={messages} />}
        ListFooterComponent={
          <QueryView query={history} keepPrevious>
            {() => start}
          </QueryView>
        }
        initialNumToRender={20}
        contentContainerStyle={{
          flexGrow: 1,
          justifyContent: "flex-end",
          paddingHorizontal: 16,
          paddingVertical: 8,
        }}
        keyboardShouldPersistTaps="handled"
      />
      {peerGone ? (
        <Notice message={strings.peerGone} className="m-4 mb-8" />
      ) : conversation.blocked ? (
        <BlockedNotice conversationId={conversation.id} />
      ) : (
        <Composer send={send} />
      )}
    </>
  );
}
