import { pageSchema } from "@hotel-invest/common";
import {
  passkeyEnrolmentSchema,
  passkeyIdSchema,
  passkeyOptionsSchema,
  passkeySchema,
  passkeySignInSchema,
  sessionSchema,
} from "@hotel-invest/common/accounts";
import type { Context } from "hono";
import { z } from "zod";
import { clientNetwork } from "../../http/client-address.ts";
import { ApiError } from "../../http/errors.ts";
import { countUse } from "../../http/limits.ts";
import { wholeList } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import type { Services } from "../../http/services.ts";
import { keyedHash } from "./contact.ts";
import {
  beginEnrolment,
  beginPasskeySignIn,
  finishEnrolment,
  finishPasskeySignIn,
  listPasskeys,
  removePasskey,
} from "./passkeys.service.ts";
import { relyingParty, type RelyingParty } from "./relying-party.ts";
import { startSession } from "./sessions.service.ts";
import { CHALLENGES_FOR_A_NETWORK } from "./sign-in.limits.ts";
import { readUser } from "./users.service.ts";

function partyOf(http: Context, { config }: Services): RelyingParty {
  const party = relyingParty(config, http.req.url);
  if (party) return party;
  throw new ApiError(503, "channel_unavailable", {
    en: "Passkeys aren't available",
    zh: "暂不支持通行密钥",
  });
}

const countChallenge = (http: Context, { db, config, secret }: Services): Promise<void> =>
  countUse(db, CHALLENGES_FOR_A_NETWORK, keyedHash(secret, clientNetwork(http, config)));

const signInChallenge = route(
  {
    method: "post",
    path: "/auth/passkey/challenge",
    summary: "WebAuthn options for signing in",
    access: "guest",
    reply: passkeyOptionsSchema,
  },
  async ({ http }, services) => {
    await countChallenge(http, services);
    return { ...(await beginPasskeySignIn(services.db, partyOf(http, services))) };
  },
);

const signIn = route(
  {
    method: "post",
    path: "/auth/passkey/verify",
    summary: "Trade a signed challenge for a session",
    access: "guest",
    body: passkeySignInSchema,
    reply: sessionSchema,
  },
  async ({ body, http }, services) => {
    const { db } = services;
    const userId = await finishPasskeySignIn(db, partyOf(http, services), body);
    return { token: await startSession(db, userId), user: await readUser(db, userId) };
  },
);

const enrolmentChallenge = route(
  {
    method: "post",
    path: "/me/passkeys/challenge",
    summary: "WebAuthn options for adding a passkey",
    access: "user",
    reply: passkeyOptionsSchema,
  },
  async ({ user, http }, services) => {
    await countChallenge(http, services);
    const account = await readUser(services.db, user.id);
    return { ...(await beginEnrolment(services.db, partyOf(http, services), account)) };
  },
);

const enrol = route(
  {
    method: "post",
    path: "/me/passkeys",
    summary: "Add a passkey",
    access: "user",
    body: passkeyEnrolmentSchema,
    reply: passkeySchema,
    status: 201,
  },
  ({ user, body, http }, services) =>
    finishEnrolment(services.db, partyOf(http, services), user.id, body),
);

const list = route(
  {
    method: "get",
    path: "/me/passkeys",
    summary: "Own passkeys",
    access: "user",
    reply: pageSchema(passkeySchema),
  },
  async ({ user }, { db }) => wholeList(await listPasskeys(db, user.id)),
);

const remove = route(
  {
    method: "delete",
    path: "/me/passkeys/:id",
    summary: "Remove a passkey",
    access: "user",
    params: z.object({ id: passkeyIdSchema }),
  },
  ({ user, params }, { db }) => removePasskey(db, user.id, params.id),
);

export const passkeyRoutes = [signInChallenge, signIn, enrolmentChallenge, enrol, list, remove];
