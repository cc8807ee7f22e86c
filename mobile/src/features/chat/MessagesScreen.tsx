import { router, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { EmptyState, PagedList, Screen, SignedInOnly } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { chatStrings } from "./chat.strings";
import { ConversationRow } from "./ConversationRow";
import { INBOX_POLLING, useConversationsInfiniteQuery } from "./conversations.api";

function Inbox(): ReactElement {
  const strings = useStrings(chatStrings);
  const query = useConversationsInfiniteQuery(undefined, useIsFocused() ? INBOX_POLLING : {});
  const browse = { label: strings.browse, onPress: () => router.navigate(ROUTES.listings) };
  return (
    <PagedList
      variant="rows"
      query={query}
      keyOf={({ id }) => id}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      empty={
        <EmptyState
          icon="chatbubbles-outline"
          title={strings.empty}
          message={strings.emptyHint}
          action={browse}
        />
      }
    />
  );
}

export function MessagesScreen(): ReactElement {
  const strings = useStrings(chatStrings);
  return (
    <Screen tab title={strings.title} scroll={false}>
      <SignedInOnly message={strings.signIn}>
        <Inbox />
      </SignedInOnly>
    </Screen>
  );
}
