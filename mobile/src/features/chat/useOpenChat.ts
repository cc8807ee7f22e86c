import type { Subject } from "@hotel-invest/common/conversations";
import { router } from "expo-router";
import { toast, useErrorMessage } from "@/components/ui";
import { useRequireSignIn } from "@/redux/gates";
import { ROUTES } from "@/services/routes";
import { useOpenConversationMutation } from "./conversations.api";

/** Opens the chat about a listing or mall item, by way of Sign-in for a guest. */
export function useOpenChat(): { openChat(subject: Subject): void; opening: boolean } {
  const [openConversation, { isLoading }] = useOpenConversationMutation();
  const requireSignIn = useRequireSignIn();
  const messageOf = useErrorMessage();
  async function open(subject: Subject): Promise<void> {
    const { data, error } = await openConversation(subject);
    if (data) router.push(ROUTES.chat(data.id));
    else toast(messageOf(error));
  }
  return { openChat: (subject) => requireSignIn(() => void open(subject)), opening: isLoading };
}
