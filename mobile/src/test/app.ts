/** Launches and closes the whole app. What it stored is still there at the next launch of a test. */
import { join } from "node:path";
import axios from "axios";
import { renderRouter, waitFor } from "expo-router/testing-library";
import * as stores from "@/redux/store";
import { http } from "@/services/http";
import { offlineCache } from "@/services/offline-cache";
import { disk } from "./disk";
import { adapter, network } from "./network";

Object.assign(http.defaults, { adapter, proxy: false });
// The connection's probe goes round the app's client, but over the same network.
axios.get = (url, config) => axios.request({ ...config, url, adapter, proxy: false });
const startStore = jest.spyOn(stores, "startStore");

afterEach(async () => {
  network.reset();
  await offlineCache.clear();
  disk.clear();
});

/** Leaves a session on the disk, as an earlier sign-in would have. */
export function rememberSession({ token, user }) {
  disk.set(
    "persist:session",
    JSON.stringify({ token: JSON.stringify(token), user: JSON.stringify(user) }),
  );
}

/** `routes` adds screens that exist only in a test. */
export async function launchApp(initialUrl: string, routes = {}) {
  const view = renderRouter(
    { appDir: join(__dirname, "../../app"), overrides: routes },
    { initialUrl },
  );
  // The router's helper turns fake timers on, and a real backend needs real ones.
  jest.useRealTimers();
  await waitFor(() => expect(view.queryAllByRole("heading")).not.toHaveLength(0));
  const { store } = await startStore.mock.results.at(-1)!.value;
  return { store, close: () => view.unmountAsync(), path: () => view.getPathname() };
}
