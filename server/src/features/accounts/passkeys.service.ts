/** WebAuthn: enrolling a passkey once signed in, and signing in with one. */
import type { Passkey, PasskeyEnrolment, PasskeySignIn, User } from "@hotel-invest/common/accounts";
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type PublicKeyCredentialCreationOptionsJSON,
  type PublicKeyCredentialRequestOptionsJSON,
} from "@simplewebauthn/server";
import { decodeAttestationObject, isoBase64URL } from "@simplewebauthn/server/helpers";
import { and, eq, gt, sql } from "drizzle-orm";
import { sqlState, type Database } from "../../db/database.ts";
import { ApiError, foundRow } from "../../http/errors.ts";
import { passkeyChallenges, passkeys } from "./accounts.table.ts";
import type { RelyingParty } from "./relying-party.ts";

const MAX_PASSKEYS = 10;
const SIGN_IN = "sign-in";

const rejected = (): ApiError =>
  new ApiError(400, "passkey_rejected", {
    en: "The passkey wasn't accepted. Try again, or use a code.",
    zh: "通行密钥验证未通过，请重试或使用验证码。",
  });

/** The library throws on every kind of bad credential; only a failed query is our fault. */
function reject(error: unknown): never {
  throw sqlState(error) ? error : rejected();
}

async function storeChallenge(db: Database, challenge: string, purpose: string): Promise<void> {
  const expiresAt = sql`now() + interval '5 minutes'`;
  await db.insert(passkeyChallenges).values({ challenge, purpose, expiresAt });
}

/** The checks that enrolling and signing in share. A challenge passes once. */
function expectations(
  db: Database,
  party: RelyingParty,
  purpose: string,
): {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge(challenge: string): Promise<boolean>;
} {
  return {
    expectedRPID: party.id,
    expectedOrigin: party.origins,
    async expectedChallenge(challenge) {
      if (!/^[\w-]{1,100}$/.test(challenge)) return false;
      const used = await db
        .delete(passkeyChallenges)
        .where(
          and(
            eq(passkeyChallenges.challenge, challenge),
            eq(passkeyChallenges.purpose, purpose),
            gt(passkeyChallenges.expiresAt, sql`now()`),
          ),
        )
        .returning();
      return used.length > 0;
    },
  };
}

export const listPasskeys = (db: Database, userId: string): Promise<Passkey[]> =>
  db.select().from(passkeys).where(eq(passkeys.userId, userId)).orderBy(passkeys.createdAt);

async function passkeysWithRoom(db: Database, userId: string): Promise<Passkey[]> {
  const held = await listPasskeys(db, userId);
  if (held.length < MAX_PASSKEYS) return held;
  throw new ApiError(409, "too_many_passkeys", {
    en: `An account holds ${MAX_PASSKEYS} passkeys. Remove one first.`,
    zh: `最多添加 ${MAX_PASSKEYS} 个通行密钥，请先删除一个。`,
  });
}

export async function beginEnrolment(
  db: Database,
  party: RelyingParty,
  user: User,
): Promise<PublicKeyCredentialCreationOptionsJSON> {
  const held = await passkeysWithRoom(db, user.id);
  const options = await generateRegistrationOptions({
    rpID: party.id,
    rpName: "Hotel Invest",
    userID: new TextEncoder().encode(user.id),
    userName: user.phone ?? user.email ?? user.displayName,
    userDisplayName: user.displayName,
    excludeCredentials: held.map(({ id }) => ({ id })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  await storeChallenge(db, options.challenge, user.id);
  return options;
}

/** None was asked for, and checking a certificate would fetch the revocation list that it names. */
async function refuseCertificates(attestationObject: string): Promise<void> {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(attestationObject));
  const selfMade = ["none", "packed"].includes(attestation.get("fmt"));
  if (!selfMade || attestation.get("attStmt").get("x5c")) throw rejected();
}

export async function finishEnrolment(
  db: Database,
  party: RelyingParty,
  userId: string,
  { name, credential }: PasskeyEnrolment,
): Promise<Passkey> {
  await passkeysWithRoom(db, userId);
  await refuseCertificates(credential.response.attestationObject).catch(reject);
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations(db, party, userId),
    response: { ...credential, clientExtensionResults: {} },
  }).catch(reject);
  if (registrationInfo?.credential.id !== credential.id) throw rejected();
  const { id, publicKey, counter } = registrationInfo.credential;
  const [passkey] = await db
    .insert(passkeys)
    .values({ id, userId, name, counter, publicKey: Buffer.from(publicKey) })
    .onConflictDoNothing()
    .returning();
  if (!passkey) throw rejected();
  return passkey;
}

export async function removePasskey(db: Database, userId: string, id: string): Promise<void> {
  await foundRow(
    db
      .delete(passkeys)
      .where(and(eq(passkeys.id, id), eq(passkeys.userId, userId)))
      .returning(),
  );
}

/** Names no credential: the device offers its own, so nothing shows who has an account. */
export async function beginPasskeySignIn(
  db: Database,
  party: RelyingParty,
): Promise<PublicKeyCredentialRequestOptionsJSON> {
  const options = await generateAuthenticationOptions({
    rpID: party.id,
    userVerification: "required",
  });
  await storeChallenge(db, options.challenge, SIGN_IN);
  return options;
}

/** The id of the passkey's owner. */
export async function finishPasskeySignIn(
  db: Database,
  party: RelyingParty,
  { credential }: PasskeySignIn,
): Promise<string> {
  const [passkey] = await db.select().from(passkeys).where(eq(passkeys.id, credential.id));
  if (!passkey) throw rejected();
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations(db, party, SIGN_IN),
    response: { ...credential, clientExtensionResults: {} },
    credential: { ...passkey, publicKey: new Uint8Array(passkey.publicKey) },
  }).catch(reject);
  if (!verified) throw rejected();
  await db
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: sql`now()` })
    .where(eq(passkeys.id, passkey.id));
  return passkey.userId;
}
