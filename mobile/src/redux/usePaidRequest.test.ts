import { act } from "@testing-library/react-native";
import { launchApp } from "@/test/app";
import { sendOnce } from "./usePaidRequest";

/** Asks for a report on a city, and gives the key that the request carried. */
async function keyFor(store, cityCode, failure?) {
  const send = jest.fn(() => (failure ? Promise.reject(failure) : Promise.resolve()));
  await act(() => store.dispatch(sendOnce("siteReport", { cityCode }, send)).catch(() => null));
  return send.mock.calls[0][0];
}

const LOST = { status: 0 };

test("a lost reply's key outlasts other paid requests and a restart, until it is answered", async () => {
  const { store, close } = await launchApp("/settings");
  const first = await keyFor(store, "310000", LOST);
  expect(await keyFor(store, "110000")).not.toBe(first);
  await close();

  const next = (await launchApp("/settings")).store;
  expect(await keyFor(next, "310000", { status: 401 })).toBe(first);
  expect(await keyFor(next, "310000")).toBe(first);
  expect(await keyFor(next, "310000")).not.toBe(first);
});

test("a key whose report was deleted doesn't bar that spot for good", async () => {
  const { store } = await launchApp("/settings");
  const first = await keyFor(store, "310000", LOST);
  const send = async (key) => (key === first ? Promise.reject({ status: 404 }) : "a new report");
  expect(await store.dispatch(sendOnce("siteReport", { cityCode: "310000" }, send))).toBe(
    "a new report",
  );
});
