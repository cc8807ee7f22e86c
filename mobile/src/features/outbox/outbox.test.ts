import { act, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { launchApp, rememberSession } from "@/test/app";
import { LISTING, signUp } from "@/test/backend";
import { lostConnection, network } from "@/test/network";
import { sendJob } from "./useOutbox";

const PIXEL =
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==";

const publish = (id, changes = {}, images = []) =>
  sendJob({
    id,
    kind: "listing",
    images,
    request: {
      method: "POST",
      url: "/listings",
      data: { ...LISTING, clientId: id, title: `Listing ${id}`, ...changes },
    },
  });

async function launch() {
  const { session, client } = await signUp();
  rememberSession(session);
  const published = async () => (await client.get("/listings/mine")).data.items.toReversed();
  return { published, ...(await launchApp("/settings")) };
}

const jobsOf = (store) => store.getState().outbox.jobs;

test("jobs made offline are sent in order after a restart, with images that the picker has since lost", async () => {
  const { store, close, published } = await launch();
  const picked = new File(Paths.cache, "picked.png");
  picked.write(new Uint8Array(Buffer.from(PIXEL, "base64")));
  await act(() => network.setOnline(false));
  expect(
    await act(() => store.dispatch(publish("a", { photoUrls: [picked.uri] }, [picked.uri]))),
  ).toEqual({ status: "queued" });
  await act(() => store.dispatch(publish("b")));
  await close();
  picked.delete();

  await network.setOnline(true);
  const next = (await launchApp("/settings")).store;
  await waitFor(() => expect(jobsOf(next)).toEqual([]));
  expect(await published()).toMatchObject([
    { title: "Listing a", photoUrls: [expect.stringContaining("/api/uploads/")] },
    { title: "Listing b" },
  ]);
});

test("a job whose reply was lost is sent again, and makes no duplicate", async () => {
  const { store, published } = await launch();
  network.meddle("/listings", async (forward, config) => {
    network.reset();
    await forward();
    throw lostConnection(config);
  });
  expect(await act(() => store.dispatch(publish("a")))).toEqual({ status: "queued" });
  await waitFor(() => expect(jobsOf(store)).toEqual([]));
  expect(await published()).toHaveLength(1);
});

test("a refused job stays with its text and its reason, and holds up no other", async () => {
  const { store } = await launch();
  const refused = await act(() => store.dispatch(publish("a", { priceCents: null })));
  expect(refused).toMatchObject({
    status: "failed",
    failure: { fields: { priceCents: expect.any(String) } },
  });
  expect(await act(() => store.dispatch(publish("b")))).toMatchObject({
    status: "sent",
    reply: { title: "Listing b" },
  });
  expect(jobsOf(store)).toMatchObject([
    { request: { data: { title: "Listing a" } }, failure: refused.failure },
  ]);
});

test("a job that would take the stored queue past its limit is turned away, and evicts nothing", async () => {
  const { store } = await launch();
  await act(() => network.setOnline(false));
  const description = "长".repeat(200_000);
  await act(() => store.dispatch(publish("a", { description })));
  await expect(store.dispatch(publish("b", { description }))).rejects.toMatchObject({
    code: "outbox_full",
  });
  expect(jobsOf(store)).toMatchObject([{ id: "a" }]);
});

test("a job that replaces one on its way is sent too, and has its own outcome", async () => {
  const { store, published } = await launch();
  const { reply } = await act(() => store.dispatch(publish("a")));
  const url = `/listings/${reply.id}`;
  const rename = (title) =>
    store.dispatch(
      sendJob({
        id: reply.id,
        kind: "listing",
        request: { method: "PATCH", url, data: { title } },
      }),
    );
  const slow = network.stall(url);
  void rename("The first title");
  await slow.reached;
  const second = rename("The second title");
  slow.release();
  expect(await second).toMatchObject({ status: "sent", reply: { title: "The second title" } });
  expect(await published()).toMatchObject([{ title: "The second title" }]);
});
