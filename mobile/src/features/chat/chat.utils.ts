import type { Language } from "@hotel-invest/common";
import type { Conversation, Message } from "@hotel-invest/common/conversations";
import { formatDate } from "@/i18n";

/** Each message once, newest first, and none from an account that has since been deleted. */
export function newestFirst(messages: Message[], { participantIds }: Conversation): Message[] {
  const bySeq = new Map(messages.map((message) => [message.seq, message]));
  return [...bySeq.values()]
    .filter(({ senderId }) => participantIds.includes(senderId))
    .sort((a, b) => b.seq - a.seq);
}

const PAUSE_MS = 5 * 60_000;

export const followsPause = (message: Message, previous: Message | undefined): boolean =>
  !previous || Date.parse(message.sentAt) - Date.parse(previous.sentAt) > PAUSE_MS;

/** The time alone for today, and else in `style`. */
export function formatWhen(instant: string, language: Language, style: "day" | "dateTime"): string {
  const today = formatDate(instant, language) === formatDate(Date.now(), language);
  return formatDate(instant, language, today ? "time" : style);
}
