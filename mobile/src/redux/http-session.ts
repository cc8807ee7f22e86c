/** Ties the HTTP client to the session: who is asking, in which language, and what a 401 or a 402 opens. */
import axios, { type AxiosError, type AxiosRequestConfig } from "axios";
import { recheckConnection } from "@/services/connection";
import { failureOf, localFailure, OWNER_CHANGED } from "@/services/failure";
import { interceptors } from "@/services/http";
import { openMembership, openSignIn } from "@/services/navigation";
import { selectOnline } from "./connection.slice";
import { selectOwnerId, signedOut, tokenRefused } from "./session.slice";
import { selectLanguage } from "./settings.slice";
import type { AppStore } from "./state";

function dropIfOwnerChanged(store: AppStore, request?: AxiosRequestConfig): void {
  const state = store.getState();
  if (!request?.sender || request.sender.ownerId === selectOwnerId(state)) return;
  const message = { en: "The account has changed.", zh: "账号已切换。" }[selectLanguage(state)];
  throw localFailure(OWNER_CHANGED, message);
}

function askToSignIn(store: AppStore, { sender, method }: AxiosRequestConfig): void {
  const { token } = store.getState().session;
  if (token !== null && sender?.token !== token) return;
  if (token !== null) store.dispatch(tokenRefused());
  // Reads repeat by themselves, so they ask once: after that their screens offer a button.
  if (token !== null || method !== "get") openSignIn();
}

function onRefusal(store: AppStore, error: AxiosError): never {
  const { config = {} as AxiosRequestConfig, response } = error;
  dropIfOwnerChanged(store, config);
  if (!response && !axios.isCancel(error)) recheckConnection();
  if (config.sender && failureOf(error, "en").code === "account_deleted") {
    store.dispatch(signedOut({ ownerId: config.sender.ownerId, accountDeleted: true }));
  } else if (response?.status === 401) askToSignIn(store, config);
  if (response?.status === 402 && config.paywall !== false) {
    openMembership(config.params?.districtCode);
  }
  throw error;
}

/** Returns the function that disconnects it again. */
export function connectHttp(store: AppStore): () => void {
  const { request, response } = interceptors;
  const outgoing = request.use(
    (config) => {
      const state = store.getState();
      const { token } = state.session;
      config.sender = { ownerId: selectOwnerId(state), token };
      config.headers["Accept-Language"] = selectLanguage(state);
      if (token) config.headers.Authorization = `Bearer ${token}`;
      return config;
    },
    null,
    { synchronous: true },
  );
  const incoming = response.use(
    (reply) => {
      dropIfOwnerChanged(store, reply.config);
      if (!selectOnline(store.getState())) recheckConnection();
      return reply;
    },
    (error: AxiosError) => onRefusal(store, error),
  );
  return () => {
    request.eject(outgoing);
    response.eject(incoming);
  };
}
