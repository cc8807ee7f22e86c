import type { Conversation } from "@hotel-invest/common/conversations";
import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ListRow, QueryView, Screen, SignedInOnly, SkeletonRows } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { chatStrings } from "./chat.strings";
import { ChatActions } from "./ChatActions";
import { ChatThread } from "./ChatThread";
import { SUBJECTS } from "./ConversationRow";
import { INBOX_POLLING, useConversationQuery } from "./conversations.api";

function SubjectBar({ conversation }: { conversation: Conversation }): ReactElement {
  const strings = useStrings(chatStrings);
  const { subjectType, subjectId, subjectTitle, subjectState } = conversation;
  const { icon, path } = SUBJECTS[subjectType];
  const note = { live: undefined, inReview: strings.inReview, gone: strings.gone[subjectType] }[
    subjectState
  ];
  return (
    <ListRow
      icon={icon}
      title={subjectTitle ?? strings.gone[subjectType]}
      subtitle={subjectTitle ? note : undefined}
      className="border-b border-border"
      onPress={subjectState === "live" ? () => router.push(path(subjectId)) : undefined}
    />
  );
}

export function ChatScreen(): ReactElement {
  const strings = useStrings(chatStrings);
  const { id } = useLocalSearchParams<{ id: string }>();
  const polling = useIsFocused() ? INBOX_POLLING : {};
  const query = useConversationQuery(id, {
    ...polling,
    refetchOnMountOrArgChange: true,
    skip: useUser() === null,
  });
  const title = query.currentData
    ? (query.currentData.peerName ?? strings.deletedUser)
    : strings.title;
  const skeleton = (
    <View className="p-4">
      <SkeletonRows />
    </View>
  );
  return (
    <Screen
      title={title}
      actions={query.currentData?.peerName && <ChatActions conversation={query.currentData} />}
      scroll={false}
    >
      <SignedInOnly message={strings.signIn}>
        <QueryView query={query} skeleton={skeleton}>
          {(conversation) => (
            <>
              <SubjectBar conversation={conversation} />
              <ChatThread key={conversation.id} conversation={conversation} />
            </>
          )}
        </QueryView>
      </SignedInOnly>
    </Screen>
  );
}
