import { useEffect } from "react";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useSignedIn, useStoredValue, useUser } from "@/redux/hooks";
import { SEAT_POLLING, useHeldSeatsQuery } from "./events.api";
import { eventStrings } from "./events.strings";
import { reminderTime } from "./reminder";
import { setReminders } from "./reminder-scheduler";

/** The user's notification setting. */
export const useRemindersOn = (): ReturnType<typeof useStoredValue<boolean>> =>
  useStoredValue("eventReminders", true);

/**
 * Keeps one reminder for each seat that the server says the user holds, so that one goes when its
 * seat is given up or its event cancelled, and moves when the event does. Call it once, at the root.
 */
export function useEventReminders(): void {
  const strings = useStrings(eventStrings);
  const language = useLanguage();
  const [enabled] = useRemindersOn();
  const wanted = useUser() !== null && enabled;
  const skip = !useSignedIn() || !wanted;
  const held = useHeldSeatsQuery(undefined, { ...SEAT_POLLING, skip }).currentData?.items;
  useEffect(() => {
    // Until the server answers, what is scheduled stays.
    const seats = wanted ? held : [];
    if (!seats) return;
    const reminders = seats.map(({ eventId, title, venue, startsAt }) => ({
      eventId,
      title,
      at: reminderTime(startsAt),
      body: strings.reminderBody(formatDate(startsAt, language, "time"), venue),
    }));
    setReminders(reminders).catch(console.warn);
  }, [wanted, held, strings, language]);
}
