import { parsePhoneNumberFromString } from "libphonenumber-js/mobile";
import { z } from "zod";
import { fault } from "../faults.ts";
import { userSchema } from "./user.schema.ts";

export type Channel = "phone" | "email";

// Chinese keyboards type full-width digits and `＠`, and a full stop as `。`.
const halfWidth = (text: string): string => text.normalize("NFKC").replaceAll("。", ".").trim();

/** A mobile number as people write it, read as E.164. Without a country code it is China's. */
export const phoneSchema = z
  .string()
  .max(40)
  .transform((text, context) => {
    const phone = parsePhoneNumberFromString(halfWidth(text), {
      defaultCountry: "CN",
      extract: false,
    });
    if (phone?.isValid()) return String(phone.number);
    context.addIssue(fault({ en: "Enter a valid mobile number", zh: "请输入正确的手机号" }));
    return z.NEVER;
  });

const emailSchema = z
  .string()
  .overwrite((text) => halfWidth(text).toLowerCase())
  .max(254)
  .regex(z.regexes.email, fault({ en: "Enter a valid e-mail address", zh: "请输入正确的邮箱" }));

export const signInCodeSchema = z
  .string()
  .overwrite((text) => halfWidth(text).replaceAll(" ", ""))
  .regex(/^\d{6}$/, fault({ en: "Enter the six-digit code", zh: "请输入 6 位验证码" }));

export const codeRequestSchema = z
  .object({ phone: phoneSchema.optional(), email: emailSchema.optional() })
  .refine(
    ({ phone, email }) => (phone === undefined) !== (email === undefined),
    fault({ en: "Give either a phone number or an e-mail", zh: "请填写手机号或邮箱中的一项" }),
  );
export type CodeRequest = z.infer<typeof codeRequestSchema>;

/** For one box that takes either: `codeRequestSchema.parse(codeRequestFor(typed))`. */
export const codeRequestFor = (typed: string): CodeRequest =>
  /[@a-z]/i.test(halfWidth(typed)) ? { email: typed } : { phone: typed };

export const codeSentSchema = z.object({ resendAfterSeconds: z.int() });
export type CodeSent = z.infer<typeof codeSentSchema>;

export const codeVerificationSchema = codeRequestSchema.safeExtend({ code: signInCodeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: "Session" });
export type Session = z.infer<typeof sessionSchema>;
