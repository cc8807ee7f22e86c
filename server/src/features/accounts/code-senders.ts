/** How `serve` delivers sign-in codes. */
import { createHmac } from "node:crypto";
import type { CodeMessage, CodeSender } from "../../config.ts";
import { CODE_MINUTES } from "./sign-in.limits.ts";

// Well inside the 15 s that the app waits.
const TIMEOUT_MS = 10_000;

const subjectOf = ({ language }: CodeMessage): string =>
  ({ en: "Your sign-in code", zh: "您的登录验证码" })[language];

const textOf = ({ code, language }: CodeMessage): string =>
  ({
    en: `Your sign-in code is ${code}. It works for ${CODE_MINUTES} minutes. Don't share it.`,
    zh: `您的登录验证码是 ${code}，${CODE_MINUTES} 分钟内有效，请勿告诉他人。`,
  })[language];

export function smtpSender(url: string, from: string): CodeSender {
  return async (message) => {
    // Loaded here, so that no command waits for it to start.
    const { createTransport } = await import("nodemailer");
    const transport = createTransport({
      url,
      connectionTimeout: TIMEOUT_MS,
      greetingTimeout: TIMEOUT_MS,
      socketTimeout: TIMEOUT_MS,
    });
    await transport.sendMail({
      from,
      to: message.to,
      subject: subjectOf(message),
      text: textOf(message),
    });
  };
}

/** The signature covers the time too, so that the gateway can refuse a replay. */
export function smsGatewaySender(url: string, secret: string): CodeSender {
  return async (message) => {
    const { to: phone, code, language } = message;
    const body = JSON.stringify({ phone, code, language, text: textOf(message) });
    const timestamp = String(Math.floor(Date.now() / 1000));
    const signature = createHmac("sha256", secret).update(`${timestamp}.${body}`).digest("hex");
    const response = await fetch(url, {
      method: "POST",
      headers: {
        "content-type": "application/json",
        "x-timestamp": timestamp,
        "x-signature": signature,
      },
      body,
      redirect: "error",
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error("The SMS gateway refused"), {
        code: `HTTP_${response.status}`,
      });
    }
  };
}
