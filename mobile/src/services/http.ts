/** The axios client. The store adds the session to its requests. */
import type { ApiCall, ApiPath } from "@hotel-invest/common";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { API_URL } from "./config";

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

// The API sets no cookies, and looking for one would hold each request until the page is idle.
axios.defaults.withXSRFToken = false;

const client = axios.create({
  baseURL: API_URL,
  allowAbsoluteUrls: false,
  timeout: 15_000,
  transitional: { clarifyTimeoutError: true },
  paramsSerializer: { indexes: null },
});

export const http: Http = client;
export const { interceptors } = client;
