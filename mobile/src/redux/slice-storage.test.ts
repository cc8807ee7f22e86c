import { disk } from "@/test/disk";
import { sliceStorage } from "./slice-storage";

const KEY = "persist:outbox";
const textOf = (jobs) => JSON.stringify({ jobs: JSON.stringify(jobs) });
const jobsIn = (text) => JSON.parse(JSON.parse(text).jobs);

async function openTab() {
  const storage = sliceStorage({ field: "jobs", identity: ["id"] });
  await storage.getItem(KEY);
  return {
    write: (...jobs) => storage.setItem(KEY, textOf(jobs)),
    read: async () => jobsIn(await storage.getItem(KEY)),
  };
}

const [early, a, b] = [{ id: "early" }, { id: "a" }, { id: "b" }];

beforeEach(() => disk.set(KEY, textOf([early])));
afterEach(() => disk.clear());

test("two tabs that haven't heard from each other keep each other's rows", async () => {
  const [first, second] = [await openTab(), await openTab()];
  await first.write(early, a);
  await second.write(early, b);
  expect(jobsIn(disk.get(KEY))).toEqual([early, a, b]);
  await first.write(early);
  expect(jobsIn(disk.get(KEY))).toEqual([early, b]);
});

test("a row that one tab removed or changed is not put back by another", async () => {
  const [first, second, third] = [await openTab(), await openTab(), await openTab()];
  await first.write({ ...early, failure: "refused" });
  await second.write(early, a);
  expect(jobsIn(disk.get(KEY))).toEqual([{ ...early, failure: "refused" }, a]);
  await first.write();
  await third.write(early, b);
  expect(jobsIn(disk.get(KEY))).toEqual([a, b]);
});

test("a row that found no room survives reading another tab's change", async () => {
  const [first, second] = [await openTab(), await openTab()];
  const large = { id: "large", text: "x".repeat(2e6) };
  await first.write(early, large);
  await second.write(early, b);
  expect(await first.read()).toEqual([early, b, large]);
});
