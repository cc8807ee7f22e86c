import { useEffect, useState, type ReactNode } from "react";
import { Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { eventStrings } from "./events.strings";
import { reminderTime, type ReminderAccess } from "./reminder";
import { requestReminderAccess } from "./reminder-scheduler";
import { useRemindersOn } from "./useEventReminders";

/** Tells someone who holds a seat whether they will be reminded, asking the phone's leave if need be. */
export function ReminderNote({ startsAt }: { startsAt: string }): ReactNode {
  const { reminderNotes, title } = useStrings(eventStrings);
  const [enabled] = useRemindersOn();
  const [access, setAccess] = useState<ReminderAccess>();
  const [ahead] = useState(() => reminderTime(startsAt) > Date.now());
  useEffect(() => {
    if (enabled && ahead)
      void requestReminderAccess(title).then(setAccess, () => setAccess("blocked"));
  }, [enabled, ahead, title]);
  const state = enabled ? access : "off";
  if (!ahead || !state) return null;
  return (
    <Text variant="caption" className="text-center">
      {reminderNotes[state]}
    </Text>
  );
}
