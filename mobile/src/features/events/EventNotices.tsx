import type { ReactNode } from "react";
import { Notice, toast, useErrorMessage } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useSignedIn } from "@/redux/hooks";
import { SEAT_POLLING, useDismissNoticeMutation, useNoticesQuery } from "./events.api";
import { eventStrings } from "./events.strings";

/** Each stays until it is dismissed. */
export function EventNotices(): ReactNode {
  const strings = useStrings(eventStrings);
  const language = useLanguage();
  const messageOf = useErrorMessage();
  const { currentData } = useNoticesQuery(undefined, { ...SEAT_POLLING, skip: !useSignedIn() });
  const [dismissNotice] = useDismissNoticeMutation();
  async function dismiss(id: string): Promise<void> {
    const { error } = await dismissNotice(id);
    if (error) toast(messageOf(error));
  }
  return currentData?.items.map(({ id, kind, title, venue, startsAt }) => (
    <Notice
      key={id}
      tone="warning"
      title={kind === "moved" ? strings.movedTitle : strings.noticeTitle}
      message={
        kind === "moved"
          ? strings.moved(title, formatDate(startsAt, language, "weekdayTime"), venue)
          : strings.notice(title, formatDate(startsAt, language, "day"))
      }
      action={{ label: strings.dismiss, onPress: () => dismiss(id) }}
    />
  ));
}
