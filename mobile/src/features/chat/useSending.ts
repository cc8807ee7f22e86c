import { pathPart } from "@hotel-invest/common";
import type { Message, MessageInput } from "@hotel-invest/common/conversations";
import { useState } from "react";
import { useOutbox } from "@/features/outbox/useOutbox";
import { useSignedIn } from "@/redux/hooks";
import { newId } from "@/services/ids";
import { openSignIn } from "@/services/navigation";

export type Content = Omit<MessageInput, "clientId">;

export const useChatOutbox = (conversationId: string): ReturnType<typeof useOutbox<MessageInput>> =>
  useOutbox<MessageInput>(`message:${conversationId}`);

/** `delivered` bridges the moment between a message leaving the outbox and the next poll. */
export function useSending(conversationId: string): {
  delivered: Message[];
  send(content: Content): Promise<void>;
} {
  const outbox = useChatOutbox(conversationId);
  const signedIn = useSignedIn();
  const [delivered, setDelivered] = useState<Message[]>([]);
  async function send(content: Content): Promise<void> {
    if (!signedIn) openSignIn();
    const id = newId();
    const outcome = await outbox.send<Message>({
      id,
      request: {
        method: "POST",
        url: `/conversations/${pathPart(conversationId)}/messages`,
        data: { ...content, clientId: id },
      },
      images: content.imageUrl ? [content.imageUrl] : [],
      invalidates: ["ChatHistory"],
    });
    if (outcome.status === "sent") setDelivered((earlier) => [...earlier, outcome.reply]);
  }
  return { delivered, send };
}
