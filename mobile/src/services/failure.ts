/** One shape for whatever made a request fail. */
import type { ErrorBody, Language } from "@hotel-invest/common";
import { isAxiosError } from "axios";

export interface ApiFailure extends ErrorBody {
  /** 0 if no answer came. */
  status: number;
}

/** The reply was for someone who has since signed out. */
export const OWNER_CHANGED = "owner_changed";

const MESSAGES = {
  timeout: { en: "The server took too long to answer. Try again.", zh: "服务器响应超时，请重试。" },
  unreachable: {
    en: "Can't reach the server. Check your connection and try again.",
    zh: "无法连接服务器，请检查网络后重试。",
  },
  unexpected: { en: "Something went wrong. Try again.", zh: "出错了，请重试。" },
};

/** The server, or the way to it, is down, so the same request may work later. */
export const isUnanswered = ({ status, code }: ApiFailure): boolean =>
  status >= 502 || ["timeout", "unreachable", OWNER_CHANGED].includes(code);

/** It is gone, or barred to this user, so an earlier copy should not be shown either. */
export const isWithdrawn = ({ status }: ApiFailure): boolean => [402, 403, 404].includes(status);

/** A failure that the app itself raises, with its message already in the user's language. */
export const localFailure = (code: string, message: string): ApiFailure => ({
  status: 0,
  code,
  message,
});

// Not `errorBodySchema`, which would make every start wait for zod.
function isErrorBody(body: unknown): body is ErrorBody {
  const { code, message } = Object(body) as Partial<ErrorBody>;
  return typeof code === "string" && typeof message === "string";
}

const isFailure = (error: unknown): error is ApiFailure => isErrorBody(error) && "status" in error;

export function failureOf(error: unknown, language: Language): ApiFailure {
  const ours = (code: keyof typeof MESSAGES, status = 0): ApiFailure => ({
    status,
    code,
    message: MESSAGES[code][language],
  });
  if (!isAxiosError(error)) return isFailure(error) ? error : ours("unexpected");
  if (!error.response) return ours(error.code === "ETIMEDOUT" ? "timeout" : "unreachable");
  const { status, data } = error.response;
  return isErrorBody(data) ? { ...data, status } : ours("unexpected", status);
}
