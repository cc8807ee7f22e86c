import {
  codeRequestSchema,
  codeSentSchema,
  codeVerificationSchema,
  sessionSchema,
} from "@hotel-invest/common/accounts";
import { clientNetwork } from "../../http/client-address.ts";
import { languageOf } from "../../http/language.ts";
import { route } from "../../http/route.ts";
import { redeemCode, sendCode } from "./codes.service.ts";
import { contactOf } from "./contact.ts";
import { endSession, startSession } from "./sessions.service.ts";
import { findOrCreateUser } from "./users.service.ts";

const askForCode = route(
  {
    method: "post",
    path: "/auth/code",
    summary: "Send a one-time code to a phone or e-mail",
    access: "guest",
    body: codeRequestSchema,
    reply: codeSentSchema,
  },
  ({ body, http }, services) =>
    sendCode(services, contactOf(body), {
      network: clientNetwork(http, services.config),
      language: languageOf(http),
    }),
);

const verifyCode = route(
  {
    method: "post",
    path: "/auth/verify",
    summary: "Trade a code for a session. The first sign-in creates the account",
    access: "guest",
    body: codeVerificationSchema,
    reply: sessionSchema,
  },
  async ({ body, http }, services) => {
    const contact = contactOf(body);
    await redeemCode(services, contact, body.code);
    const user = await findOrCreateUser(services.db, contact, languageOf(http));
    return { token: await startSession(services.db, user.id), user };
  },
);

const signOut = route(
  { method: "post", path: "/auth/sign-out", summary: "Revoke this token", access: "user" },
  ({ http }, { db }) =>
    endSession(db, (http.req.header("authorization") ?? "").slice("Bearer ".length)),
);

export const signInRoutes = [askForCode, verifyCode, signOut];
