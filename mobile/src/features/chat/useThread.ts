import type { Conversation, Message } from "@hotel-invest/common/conversations";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import type { Query } from "@/components/ui";
import { foregroundPolling } from "@/redux/foreground";
import { useOnline, useSignedIn } from "@/redux/hooks";
import { useMarkReadMutation } from "./conversations.api";
import { useChatHistoryQuery } from "./history.api";

const STEP = 50;

export interface Thread {
  history: Query<Message[]>;
  /** Undefined once the first message is shown. */
  showEarlier?(): void;
}

/** Polls a conversation while it is in view, and marks what arrives as read. */
export function useThread({ id, lastSeq }: Conversation): Thread {
  const [after, setAfter] = useState(Math.max(0, lastSeq - STEP));
  const focused = useIsFocused();
  const reachable = [useOnline(), useSignedIn()].every(Boolean);
  const polling = focused && reachable ? foregroundPolling(3) : {};
  const history = useChatHistoryQuery(
    { id, after },
    { ...polling, refetchOnMountOrArgChange: true },
  );
  const [markRead] = useMarkReadMutation();
  const seq = history.data?.at(-1)?.seq;
  useEffect(() => {
    if (seq && focused && reachable) void markRead({ id, seq });
  }, [id, seq, focused, reachable, markRead]);
  return {
    history,
    showEarlier: after > 0 && reachable ? () => setAfter(Math.max(0, after - STEP)) : undefined,
  };
}
