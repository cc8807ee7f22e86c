import { act, screen, waitFor } from "@testing-library/react-native";
import { selectOwnJobs } from "@/features/outbox/outbox.saga";
import { sendJob } from "@/features/outbox/useOutbox";
import * as files from "@/services/files";
import { offlineCache } from "@/services/offline-cache";
import { launchApp, rememberSession } from "@/test/app";
import { LISTING, signUp } from "@/test/backend";
import { bytesOnDisk, disk } from "@/test/disk";
import { network } from "@/test/network";
import { api } from "./api";
import { openDocuments } from "./documents";
import { receiptHeld } from "./receipts.slice";
import { signedIn, signedOut, tokenRefused } from "./session.slice";

const { longList } = api.injectEndpoints({
  endpoints: (build) => ({
    longList: build.query({ query: (page) => ({ url: "/long-list", params: { page } }) }),
  }),
}).endpoints;

const LONG_LIST = { items: ["酒".repeat(133_334)] };
const job = {
  id: "first",
  kind: "listing",
  request: { method: "POST", url: "/listings", data: LISTING },
};
const balance = (credits) =>
  waitFor(() =>
    expect(screen.getByTestId("credits-left")).toHaveTextContent(`Credits left${credits}`),
  );

async function launchAs(grants = {}) {
  const user = await signUp(grants);
  rememberSession(user.session);
  return { user, ...(await launchApp("/me")) };
}

async function cacheLists(store, count) {
  network.meddle("/long-list", async (_, config) => ({ status: 200, data: LONG_LIST, config }));
  for (let page = 0; page < count; page++) await act(() => store.dispatch(longList.initiate(page)));
}

test("field case Storage: 8 MB of lists in a 6 MB store leave the outbox and saved reports whole", async () => {
  const { store, close } = await launchAs();
  const report = { hotels: "店".repeat(900_000) };
  await openDocuments("kept", store.getState).put("report", report);
  network.stall("/listings", { unsent: true });
  await act(async () => void store.dispatch(sendJob(job)));
  await cacheLists(store, 20);
  await close();
  expect(Math.max(...[...disk.values()].map((value) => Buffer.byteLength(value)))).toBeLessThan(
    1e6,
  );

  await network.setOnline(false);
  const next = (await launchApp("/me")).store;
  expect(selectOwnJobs(next.getState())).toMatchObject([job]);
  expect(await openDocuments("kept", next.getState).get("report")).toEqual(report);
  expect((await act(() => next.dispatch(longList.initiate(19)))).data).toEqual(LONG_LIST);
  expect((await act(() => next.dispatch(longList.initiate(0)))).error).toMatchObject({
    code: "unreachable",
  });
});

test("on a full disk, cached lists make way for the outbox", async () => {
  const { store } = await launchAs();
  await cacheLists(store, 4);
  await act(() => network.setOnline(false));
  disk.set("another app's share", "x".repeat(6e6 - bytesOnDisk() - 30));
  await act(() => store.dispatch(sendJob(job)));
  expect(disk.get("persist:outbox")).toContain(LISTING.title);
});

const FULL = "This device's storage is full";

test.each([
  ["outbox", () => sendJob(job), LISTING.title],
  ["receipts", (ownerId) => receiptHeld({ ownerId, receipt: "paid-for" }), "paid-for"],
])("with no room for the %s the user is told, until it is stored", async (slice, change, trace) => {
  const { store, user } = await launchAs();
  await balance(0);
  await act(() => network.setOnline(false));
  await offlineCache.clear();
  disk.set("another app's share", "x".repeat(6e6 - bytesOnDisk() - 30));
  await act(async () => store.dispatch(change(user.id)));
  await screen.findByText(FULL);
  expect(disk.get(`persist:${slice}`)).not.toContain(trace);

  disk.delete("another app's share");
  await waitFor(() => expect(screen.queryByText(FULL)).toBeNull());
  expect(disk.get(`persist:${slice}`)).toContain(trace);
});

test("with no room for a report the user is told, until it is stored", async () => {
  const { store } = await launchAs();
  const documents = openDocuments("kept", store.getState);
  const writing = jest.spyOn(files, "writeDocument").mockRejectedValue(new Error("Disk full"));
  await expect(documents.put("report", "paid for")).rejects.toThrow("No room");
  await screen.findByText(FULL);

  writing.mockRestore();
  await waitFor(() => expect(screen.queryByText(FULL)).toBeNull());
  expect(await documents.get("report")).toBe("paid for");
});

test("field case Storage: a fetch that the app was closed in the middle of is made again", async () => {
  const { reached } = network.stall("/entitlements");
  const { close } = await launchAs({ credits: 2 });
  await act(() => reached);
  expect(screen.queryByTestId("credits-left")).toBeNull();
  await close();

  await launchApp("/me");
  await balance(2);
});

test("field case Storage: a slow reply for someone who signed out reaches neither screen nor disk", async () => {
  const slow = network.stall("/entitlements");
  const { user: first, store } = await launchAs({ credits: 7 });
  const second = await signUp({ credits: 1 });
  const documents = openDocuments("kept", store.getState);
  await documents.put("early", "the first user's");
  await act(() => slow.reached);

  const exported = files.exportFile("report.xlsx");
  exported.write("the first user's");
  await act(async () => store.dispatch(signedOut({ ownerId: first.id })));
  await act(async () => store.dispatch(signedIn(second.session)));
  await balance(1);
  await act(async () => slow.release());
  await documents.put("late", "the first user's");
  await act(() => new Promise((settled) => setTimeout(settled, 300)));

  await balance(1);
  const stored = [...disk].flat().join();
  expect(stored).toContain(second.id);
  for (const trace of [first.id, first.email, '"creditsLeft":7'])
    expect(stored).not.toContain(trace);
  expect(await documents.ids()).toEqual([]);
  expect(exported.exists).toBe(false);
});

test("when a session ends and someone else signs in, the first user's outbox waits for them unseen", async () => {
  const { user: first, store } = await launchAs();
  const second = await signUp();
  await act(async () => store.dispatch(tokenRefused()));
  expect(await act(() => store.dispatch(sendJob(job)))).toEqual({ status: "queued" });

  await act(async () => store.dispatch(signedIn(second.session)));
  await balance(0);
  expect(selectOwnJobs(store.getState())).toEqual([]);
  expect(store.getState().outbox.jobs).toHaveLength(1);

  await act(async () => store.dispatch(signedIn(first.session)));
  await waitFor(() => expect(store.getState().outbox.jobs).toEqual([]));
  expect((await first.client.get("/listings/mine")).data.items).toHaveLength(1);
});

test("a refused session takes the contact details off the disk", async () => {
  const { user, store } = await launchAs();
  await balance(0);
  await act(async () => store.dispatch(tokenRefused()));
  await waitFor(() => expect([...disk].flat().join()).not.toContain(user.email));
  expect(disk.get("persist:session")).toContain(user.id);
});
