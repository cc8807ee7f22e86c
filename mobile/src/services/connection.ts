/**
 * "Online" means that the backend answers. NetInfo only says when to ask it: on Android its verdict
 * is the system's, which rests on reaching Google, and China blocks that.
 */
import NetInfo from "@react-native-community/netinfo";
import axios from "axios";
import { API_URL } from "./config";

const PATIENCE_MS = 15_000;
const PAUSE_MS = { online: 60_000, offline: 3000 };

const backendAnswers = (): Promise<boolean> =>
  axios.get(`${API_URL}/health`, { timeout: PATIENCE_MS }).then(
    () => true,
    () => false,
  );

let watcher: (() => Promise<void>) | undefined;

export const recheckConnection = (): void => void watcher?.();

/** Returns the function that stops it. */
export function watchConnection(onChange: (online: boolean) => void): () => void {
  let [asked, answered] = [0, 0];
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function probe(): Promise<void> {
    const turn = ++asked;
    const online = await backendAnswers();
    // A probe that hung on the last network says nothing of this one.
    if (turn < answered || watcher !== probe) return;
    answered = turn;
    clearTimeout(timer);
    timer = setTimeout(probe, online ? PAUSE_MS.online : PAUSE_MS.offline);
    onChange(online);
  }

  watcher = probe;
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let lastNetwork: string | undefined;
  const unsubscribe = NetInfo.addEventListener((state) => {
    const network = JSON.stringify(state);
    // NetInfo reports the same network several times as it starts.
    if (network !== lastNetwork || answered === asked) void probe();
    lastNetwork = network;
  });
  return () => {
    if (watcher === probe) watcher = undefined;
    unsubscribe();
    clearTimeout(timer);
  };
}
