/** "Online" means that the backend answers. NetInfo's own probe goes to Google, which China blocks. */
import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import axios from "axios";
import { API_URL } from "./config";

const HEALTH_URL = `${API_URL}/health`;

export const recheckConnection = (): void => void NetInfo.refresh();

async function isOnline({ isConnected, isInternetReachable }: NetInfoState): Promise<boolean> {
  if (isConnected !== false) return isInternetReachable !== false;
  // NetInfo doesn't probe without a network, but a backend on the same machine needs none.
  return axios.get(HEALTH_URL, { timeout: 2000 }).then(
    () => true,
    () => false,
  );
}

export function watchConnection(onChange: (online: boolean) => void): () => void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: HEALTH_URL,
    reachabilityMethod: "GET",
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityShortTimeout: 3000,
  });
  let latest: NetInfoState;
  return NetInfo.addEventListener(async (state) => {
    latest = state;
    const online = await isOnline(state);
    if (latest === state) onChange(online);
  });
}
