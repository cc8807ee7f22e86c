/** The way between the app and the real backend, which a test can cut or meddle with. */
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from "axios";

type Meddler = (
  forward: () => Promise<AxiosResponse>,
  config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

const overHttp = axios.getAdapter("http");
const listeners = new Set<(state: object) => unknown>();
const meddlers = new Map<string, Meddler>();
let online = true;

// As Android reports a network on which Google is blocked.
const STATE = { isConnected: true, isInternetReachable: false };

export const netInfo = {
  configure: () => undefined,
  addEventListener(listener) {
    listeners.add(listener);
    listener(STATE);
    return () => listeners.delete(listener);
  },
};

export const lostConnection = (config) => new AxiosError("Network Error", "ERR_NETWORK", config);

export async function adapter(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  if (!online) throw lostConnection(config);
  const forward = () => overHttp(config);
  return meddlers.get(config.url!)?.(forward, config) ?? forward();
}

export const network = {
  async setOnline(value: boolean) {
    online = value;
    await Promise.all([...listeners].map((listener) => listener(STATE)));
  },
  /** Handles every request to `url` until `reset`. */
  meddle: (url: string, meddler: Meddler) => meddlers.set(url, meddler),
  /** Stalls the next request to `url` until `release`: its reply, or with `unsent` the request itself. */
  stall(url: string, { unsent = false } = {}) {
    let release!: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    const reached = new Promise<void>((arrive) => {
      meddlers.set(url, async (forward) => {
        meddlers.delete(url);
        const reply = unsent ? undefined : await forward();
        arrive();
        await released;
        return reply ?? forward();
      });
    });
    return { reached, release };
  },
  reset() {
    online = true;
    meddlers.clear();
  },
};
