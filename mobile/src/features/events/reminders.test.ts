import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { Alert } from "react-native";
// Loaded now, since its zoned dates would otherwise extend the fake Date of the router's test helper.
import "@hotel-invest/common";
import { refetchAll } from "@/redux/api";
import { signedOut } from "@/redux/session.slice";
import { launchApp, rememberSession } from "@/test/app";
import { signUp } from "@/test/backend";

// The phone keeps every request, even two with one identifier, and like iOS takes none without leave.
const mockPhone = { allowed: false, scheduled: [] };
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async () => null,
  requestPermissionsAsync: async () => ({ granted: (mockPhone.allowed = true) }),
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled],
  scheduleNotificationAsync: async (request) =>
    mockPhone.allowed && mockPhone.scheduled.push(request),
  async cancelScheduledNotificationAsync(id) {
    mockPhone.scheduled = mockPhone.scheduled.filter(({ identifier }) => identifier !== id);
  },
}));

const SALON = {
  title: "Rent talks",
  city: "310000",
  venue: "Hall 3",
  startsAt: "2090-05-01T14:00:00+08:00",
  capacity: 5,
};

const expectReminders = (...times) =>
  waitFor(() =>
    expect(mockPhone.scheduled.map(({ trigger }) => trigger.date)).toEqual(times.map(Date.parse)),
  );

let operator, user, eventId;
beforeAll(async () => void (operator = (await signUp({ email: "operator@example.com" })).client));
beforeEach(async () => {
  user = await signUp();
  eventId = (await operator.post("/admin/events", SALON)).data.id;
  rememberSession(user.session);
});

test("field case Reminder: registering twice leaves one reminder, 2 hours ahead, and cancelling none", async () => {
  const alert = jest
    .spyOn(Alert, "alert")
    .mockImplementation((_, __, [, agree]) => agree.onPress());
  const { store } = await launchApp(`/events/${eventId}`);
  fireEvent.press(await screen.findByText("Register"));
  await screen.findByText("This phone will remind you 2 hours before the start.");
  await user.client.post("/registrations", { eventId });
  store.dispatch(refetchAll());
  await expectReminders("2090-05-01T12:00:00+08:00");
  expect(mockPhone.scheduled[0].content).toEqual({
    title: "Rent talks",
    body: "Starts at 14:00 · Hall 3",
  });

  fireEvent.press(screen.getByText("Cancel registration"));
  await screen.findByText("Register");
  await expectReminders();
  alert.mockRestore();
});

test("a reminder obeys the setting, moves with its event, and goes when the event is cancelled", async () => {
  mockPhone.allowed = true;
  await user.client.post("/registrations", { eventId });
  const { store } = await launchApp("/settings");
  await expectReminders("2090-05-01T12:00:00+08:00");
  fireEvent(screen.getByLabelText("Event reminders"), "valueChange", false);
  await expectReminders();
  fireEvent(screen.getByLabelText("Event reminders"), "valueChange", true);
  await expectReminders("2090-05-01T12:00:00+08:00");

  await operator.put(`/admin/events/${eventId}`, {
    ...SALON,
    startsAt: "2090-05-02T09:00:00+08:00",
  });
  store.dispatch(refetchAll());
  await expectReminders("2090-05-02T07:00:00+08:00");
  await operator.post(`/admin/events/${eventId}/cancel`);
  store.dispatch(refetchAll());
  await expectReminders();
});

test("signing out removes the reminders", async () => {
  mockPhone.allowed = true;
  await user.client.post("/registrations", { eventId });
  const { store } = await launchApp("/settings");
  await expectReminders("2090-05-01T12:00:00+08:00");
  store.dispatch(signedOut({ ownerId: user.id }));
  await expectReminders();
});
