/** One-time codes. Nothing here shows whether a phone or e-mail has an account. */
import { randomInt, timingSafeEqual } from "node:crypto";
import type { Language, Wording } from "@hotel-invest/common";
import type { Channel, CodeSent } from "@hotel-invest/common/accounts";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { CodeSender, Config } from "../../config.ts";
import { ApiError, refusalAt } from "../../http/errors.ts";
import { countUse, refundUse } from "../../http/limits.ts";
import { failureCode } from "../../http/request-log.ts";
import type { Services } from "../../http/services.ts";
import { signInCodes } from "./accounts.table.ts";
import { keyedHash, type Contact } from "./contact.ts";
import {
  CODE_MINUTES,
  GUESSES_A_CODE,
  RESEND_SECONDS,
  SENDS_FOR_A_CONTACT,
  SENDS_FROM_A_NETWORK,
  WRONG_GUESSES,
} from "./sign-in.limits.ts";

const CHANNEL_OFF: Record<Channel, Wording> = {
  phone: { en: "Sign-in by phone isn't available", zh: "暂不支持手机号登录" },
  email: { en: "Sign-in by e-mail isn't available", zh: "暂不支持邮箱登录" },
};

const REJECTIONS = {
  wrong_code: { en: "That code is wrong", zh: "验证码错误" },
  expired_code: {
    en: "That code has expired. Ask for a new one.",
    zh: "验证码已失效，请重新获取。",
  },
};

export function senderFor(config: Config, channel: Channel): CodeSender | undefined {
  if (config.mode === "live") return config.codeSenders?.[channel];
  return async ({ to, code }) => config.print(`Sign-in code for ${to}: ${code}`);
}

export async function sendCode(
  { db, config, secret, log }: Services,
  { channel, value: to }: Contact,
  from: { network: string; language: Language },
): Promise<CodeSent> {
  const send = senderFor(config, channel);
  if (!send) throw new ApiError(503, "channel_unavailable", CHANNEL_OFF[channel]);

  const limited = config.mode === "live";
  const code = String(randomInt(1_000_000)).padStart(6, "0");
  const contactHash = keyedHash(secret, to);
  const fresh = {
    codeHash: keyedHash(secret, `${to}:${code}`),
    guesses: 0,
    expiresAt: sql`now() + make_interval(mins => ${CODE_MINUTES})`,
  };
  await db.transaction(async (tx) => {
    if (limited) {
      await countUse(tx, SENDS_FROM_A_NETWORK, keyedHash(secret, from.network));
      for (const limit of SENDS_FOR_A_CONTACT) await countUse(tx, limit, contactHash);
    }
    await tx
      .insert(signInCodes)
      .values({ contactHash, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.contactHash, set: fresh });
  });

  try {
    await send({ to, code, language: from.language });
  } catch (error) {
    log.error({ channel, failure: failureCode(error) }, "sign-in code not sent");
    for (const limit of SENDS_FOR_A_CONTACT) await refundUse(db, limit, contactHash);
    throw new ApiError(503, "code_not_sent", {
      en: "The code could not be sent. Check what you typed, and try again.",
      zh: "验证码发送失败，请核对后重试。",
    });
  }
  return { resendAfterSeconds: limited ? RESEND_SECONDS : 0 };
}

/** Uses up the contact's code, or throws if `code` isn't it. */
export async function redeemCode(
  { db, secret }: Services,
  { value }: Contact,
  code: string,
): Promise<void> {
  const contactHash = keyedHash(secret, value);
  const ofContact = eq(signInCodes.contactHash, contactHash);
  // A rejection is thrown after the commit, so that the guess stays counted.
  const rejection = await db.transaction(async (tx) => {
    const [sent] = await tx
      .update(signInCodes)
      .set({ guesses: sql`${signInCodes.guesses} + 1` })
      .where(
        and(
          ofContact,
          lt(signInCodes.guesses, GUESSES_A_CODE),
          gt(signInCodes.expiresAt, sql`now()`),
        ),
      )
      .returning();
    if (!sent) return "expired_code";
    await countUse(tx, WRONG_GUESSES, contactHash);
    const guess = keyedHash(secret, `${value}:${code}`);
    if (!timingSafeEqual(Buffer.from(guess), Buffer.from(sent.codeHash))) return "wrong_code";
    await refundUse(tx, WRONG_GUESSES, contactHash);
    await tx.delete(signInCodes).where(ofContact);
    return null;
  });
  if (rejection) throw refusalAt("code", 400, rejection, REJECTIONS[rejection]);
}
