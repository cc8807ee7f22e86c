import type { ErrorBody } from "@hotel-invest/common";
import axios, { isAxiosError, type Method } from "axios";
import { HttpError } from "react-admin";
import { currentLanguage } from "./language.ts";

const TOKEN_KEY = "console.token";

export const storedToken = {
  read: (): string | null => localStorage.getItem(TOKEN_KEY),
  write: (token: string): void => localStorage.setItem(TOKEN_KEY, token),
  clear: (): void => localStorage.removeItem(TOKEN_KEY),
};

interface Call {
  /** POST if there is a body, else GET. */
  method?: Method;
  query?: object;
  /** A `File` or `Blob` is uploaded as it is, and anything else as JSON. */
  body?: unknown;
  /** Hears how much of an upload has gone, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** `blob` for a file. */
  responseType?: "json" | "blob";
  signal?: AbortSignal;
  /** Its Idempotency-Key. */
  key?: string;
}

const UNREACHABLE = {
  en: "The server can't be reached. Try again.",
  zh: "无法连接服务器，请重试。",
};

/** `body.errors` is where react-admin's forms look for each field's fault. */
async function explain(error: unknown): Promise<unknown> {
  if (!isAxiosError<ErrorBody | Blob>(error)) return error;
  const { status = 0, data, headers } = error.response ?? {};
  if (!data || !String(headers?.["content-type"]).includes("json")) {
    return new HttpError(UNREACHABLE[currentLanguage()], status);
  }
  const body: ErrorBody = data instanceof Blob ? JSON.parse(await data.text()) : data;
  const errors = body.fields && { ...body.fields, root: { serverError: body.message } };
  return new HttpError(body.message, status, { ...body, errors });
}

export const endsSession = (error: unknown): boolean =>
  error instanceof HttpError && (error.status === 401 || error.status === 403);

let askToSignIn: ((resume: () => void) => void) | undefined;

/** Returns the function that stops it. */
export function whenSessionEnds(ask: typeof askToSignIn): () => void {
  askToSignIn = ask;
  return () => (askToSignIn = undefined);
}

/** Calls `/api` + `path`. It throws an `HttpError` whose message is in the operator's language. */
export async function api<Reply = void>(path: string, call: Call = {}): Promise<Reply> {
  const { body, method = body === undefined ? "GET" : "POST" } = call;
  const token = storedToken.read();
  try {
    const response = await axios<Reply>(`/api${path}`, {
      method,
      params: call.query,
      data: body,
      responseType: call.responseType,
      signal: call.signal,
      onUploadProgress: ({ progress = 0 }) => call.onProgress?.(progress),
      headers: {
        "Accept-Language": currentLanguage(),
        "Idempotency-Key": call.key,
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body instanceof Blob && { "Content-Type": "application/octet-stream" }),
      },
    });
    return response.data;
  } catch (error) {
    const explained = await explain(error);
    const isSigningIn = path.startsWith("/auth/") || path === "/admin/me";
    if (!askToSignIn || isSigningIn || !endsSession(explained)) throw explained;
    await new Promise<void>(askToSignIn);
    return api(path, call);
  }
}
