/** The phone's local notifications. No push service is involved. */
import * as Notifications from "expo-notifications";
import type { Reminder, ReminderAccess } from "./reminder";

const ID_PREFIX = "event:";
const CHANNEL = "events";

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function replaceAll(wanted: Reminder[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(ID_PREFIX))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const { eventId, at, title, body } of wanted) {
    if (at <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: ID_PREFIX + eventId,
      content: { title, body },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL,
      },
    });
  }
}

let lastWanted: Reminder[] | undefined;
let lastChange: Promise<unknown> = Promise.resolve();

/** Leaves the phone holding exactly `wanted`. Calls take turns, so the last one wins. */
export function setReminders(wanted: Reminder[]): Promise<void> {
  lastWanted = wanted;
  const change = lastChange.then(() => replaceAll(wanted));
  lastChange = change.catch(() => undefined);
  return change;
}

/** The phone asks its owner the first time only. */
export async function requestReminderAccess(channelName: string): Promise<ReminderAccess> {
  // Android shows its question only once there is a channel. Elsewhere this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: channelName,
    importance: Notifications.AndroidImportance.HIGH,
  });
  if (!(await Notifications.requestPermissionsAsync()).granted) return "blocked";
  // iOS refuses what is scheduled before it has leave.
  if (lastWanted) await setReminders(lastWanted);
  return "granted";
}
