/** The axios client: who is asking, in which language, and what a 401 or a 402 opens. */
import type { ApiCall, ApiPath } from "@hotel-invest/common";
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { selectOnline } from "@/redux/connection.slice";
import { selectOwnerId, tokenRefused } from "@/redux/session.slice";
import { selectLanguage } from "@/redux/settings.slice";
import type { AppStore } from "@/redux/state";
import { API_URL } from "./config";
import { recheckConnection } from "./connection";
import { localFailure, OWNER_CHANGED } from "./failure";
import { openMembership, openSignIn } from "./navigation";

declare module "axios" {
  interface AxiosRequestConfig {
    /** False keeps a GET out of the offline cache. */
    offline?: boolean;
    /** False leaves a 402 to the caller, in place of opening Membership. */
    paywall?: boolean;
    /** Set by the client: the session under which the request left. */
    sender?: { ownerId: string; token: string | null };
  }
}

type RequestOptions = Pick<
  AxiosRequestConfig,
  "params" | "data" | "headers" | "timeout" | "signal" | "offline" | "paywall"
>;

export type ApiRequest = RequestOptions & (ApiCall | { method?: undefined; url: ApiPath<"GET"> });

/** The part of axios that the app uses, narrowed to the server's paths. */
interface Http {
  request<Reply>(request: ApiRequest): Promise<AxiosResponse<Reply>>;
  post<Reply>(
    url: ApiPath<"POST">,
    data?: unknown,
    options?: AxiosRequestConfig,
  ): Promise<AxiosResponse<Reply>>;
  getUri(request: ApiRequest): string;
}

const client = axios.create({
  baseURL: API_URL,
  allowAbsoluteUrls: false,
  timeout: 15_000,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

export const http: Http = client;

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
  if (response?.status === 401) askToSignIn(store, config);
  if (response?.status === 402 && config.paywall !== false) {
    openMembership(config.params?.districtCode);
  }
  throw error;
}

/** Returns the function that disconnects it again. */
export function connectHttp(store: AppStore): () => void {
  const { request, response } = client.interceptors;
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
