import { act, screen, waitFor } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { router } from "expo-router";
import { selectEdits, withEdit } from "@/features/reports/library/edits";
import { storedReports } from "@/features/reports/library/stored-reports";
import { http } from "@/services/http";
import { launchApp } from "@/test/app";
import { disk } from "@/test/disk";
import { network } from "@/test/network";
import phone from "../../../fixtures/release-1/phone.json";
import { reportIds } from "../../../fixtures/release-1/replies.json";

jest.mock("@/features/events/useEventReminders");
// As a later release would be, with one indicator added and another retired.
jest.mock("../../../common/src/report/catalogue/supply.ts", () => {
  const supply = { ...jest.requireActual("../../../common/src/report/catalogue/supply.ts").supply };
  supply.capsules = supply.homestays;
  delete supply.homestays;
  return { supply };
});

function restorePhone() {
  for (const [key, value] of Object.entries(phone.asyncStorage)) disk.set(key, value);
  for (const [path, { json, base64 }] of Object.entries(phone.files)) {
    const parts = path.split("/");
    new Directory(Paths.document, ...parts.slice(0, -1)).create({
      intermediates: true,
      idempotent: true,
    });
    new File(Paths.document, ...parts).write(
      json ? JSON.stringify(json) : new Uint8Array(Buffer.from(base64, "base64")),
    );
  }
}

const get = async (url) => (await http.request({ url })).data;

test("release 1's phone opens offline with its reports and unsent work, and later sends all of it", async () => {
  http.defaults.baseURL = `${process.env.RELEASE_1_BACKEND_URL}/api`;
  restorePhone();
  await network.setOnline(false);
  const first = await launchApp(`/reports/${reportIds.partial}`);
  await screen.findAllByText("离线改名");
  for (const id of Object.values(reportIds))
    expect(await storedReports(first.store.getState).get(id)).toMatchObject({ id });
  await act(() => router.push(`/reports/${reportIds.partial}/indicators`));
  expect(await screen.findByTestId("indicator-capsules")).toHaveTextContent(/No data|暂无数据/);
  expect(screen.queryByTestId("indicator-homestays")).toBeNull();
  await first.close();

  const { store } = await launchApp("/reports");
  await waitFor(() => expect(store.getState().library.reports).toHaveLength(4));
  const listed = store.getState().library.reports.find(({ id }) => id === reportIds.partial);
  const shown = withEdit(listed, selectEdits(store.getState())[listed.id]);
  expect(shown.plan).toMatchObject({
    rooms: 105,
    areaSqm: 4500,
    rentFreeMonths: 7,
    worksMonths: 7,
  });

  await act(() => network.setOnline(true));
  // The fixture's receipt is made up, so a refusal shows that it was presented.
  const held = [{ refusal: "The receipt is not valid" }];
  await waitFor(() =>
    expect(store.getState()).toMatchObject({ outbox: { jobs: [] }, receipts: { held } }),
  );
  const { name, plan } = await get(`/site-reports/${listed.id}`);
  expect({ name, plan }).toEqual({ name: "离线改名", plan: shown.plan });
  expect((await get("/listings/mine")).items[0]).toMatchObject({
    title: "离线发布的酒店转让",
    photoUrls: [expect.stringContaining("/api/uploads/")],
  });
  const chat = await get("/conversations/d2677184-b32b-41a1-94f0-9567fe70eeae/messages");
  expect(chat.items.at(-1).text).toBe("离线写的消息");
  const progress = await get("/progress?courseId=83f2b22a-043c-4a59-85b9-019bd78caad5");
  expect(progress.items).toMatchObject([{ positionSec: 42 }]);
});
