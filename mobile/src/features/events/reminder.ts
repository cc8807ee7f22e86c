export interface Reminder {
  eventId: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}

export type ReminderAccess = "granted" | "blocked" | "unsupported";

const LEAD_MS = 2 * 3_600_000;

export const reminderTime = (startsAt: string): number => Date.parse(startsAt) - LEAD_MS;
