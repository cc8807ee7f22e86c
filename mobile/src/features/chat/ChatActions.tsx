import type { Conversation } from "@hotel-invest/common/conversations";
import type { ReactElement } from "react";
import { confirm, IconButton, Notice, toast, useErrorMessage } from "@/components/ui";
import { ReportButton } from "@/features/abuse/ReportButton";
import { useStrings } from "@/i18n";
import { chatStrings } from "./chat.strings";
import { useSetBlockedMutation } from "./conversations.api";

function useSetBlocked(id: string): (blocked: boolean) => Promise<void> {
  const [setBlocked] = useSetBlockedMutation();
  const messageOf = useErrorMessage();
  return async (blocked) => {
    const { error } = await setBlocked({ id, blocked });
    if (error) toast(messageOf(error));
  };
}

export function ChatActions({
  conversation: { id, blocked },
}: {
  conversation: Conversation;
}): ReactElement {
  const strings = useStrings(chatStrings);
  const setBlocked = useSetBlocked(id);
  async function block(): Promise<void> {
    if (await confirm({ ...strings.blockQuestion, destructive: true })) await setBlocked(true);
  }
  return (
    <>
      {!blocked && <IconButton icon="ban-outline" label={strings.block} onPress={block} />}
      <ReportButton targetType="conversation" targetId={id} {...strings.report} />
    </>
  );
}

export function BlockedNotice({ conversationId }: { conversationId: string }): ReactElement {
  const strings = useStrings(chatStrings);
  const setBlocked = useSetBlocked(conversationId);
  const action = { label: strings.unblock, onPress: () => setBlocked(false) };
  return <Notice message={strings.blocked} action={action} className="m-4 mb-8" />;
}
