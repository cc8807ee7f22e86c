/** A closed page can't show a notification, so a browser has no reminders. */
import type * as Phone from "./reminder-scheduler";

export const requestReminderAccess: typeof Phone.requestReminderAccess = async () => "unsupported";

export const setReminders: typeof Phone.setReminders = async () => undefined;
