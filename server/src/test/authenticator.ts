/** A passkey in software: a real P-256 key that answers challenges as a device would. */
import { createHash, generateKeyPairSync, randomBytes, sign } from "node:crypto";
import { isoCBOR } from "@simplewebauthn/server/helpers";

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const USER_PRESENT_AND_VERIFIED = 0x05;
const CARRIES_KEY = 0x40;

const sha256 = (data: string | Buffer): Buffer => createHash("sha256").update(data).digest();
const cbor = (entries: [string | number, Cbor][]): Buffer =>
  Buffer.from(isoCBOR.encode(new Map(entries)));

export class Authenticator {
  private readonly keys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  private readonly id = randomBytes(16);
  counter = 0;

  constructor(
    readonly rpId: string,
    public origin: string,
  ) {}

  create(challenge: string, fmt = "none"): object {
    const { x = "", y = "" } = this.keys.publicKey.export({ format: "jwk" });
    const [xBytes, yBytes] = [x, y].map((text) => new Uint8Array(Buffer.from(text, "base64url")));
    // COSE's labels for an ES256 key on P-256.
    const key = cbor([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, xBytes],
      [-3, yBytes],
    ]);
    const idLength = Buffer.from([0, this.id.length]);
    const authData = Buffer.concat([
      this.header(CARRIES_KEY),
      Buffer.alloc(16),
      idLength,
      this.id,
      key,
    ]);
    return this.credential({
      clientDataJSON: this.clientData("webauthn.create", challenge),
      attestationObject: cbor([
        ["fmt", fmt],
        ["attStmt", new Map()],
        ["authData", new Uint8Array(authData)],
      ]),
    });
  }

  get(challenge: string): object {
    this.counter++;
    const clientDataJSON = this.clientData("webauthn.get", challenge);
    const authenticatorData = this.header(0);
    const signed = Buffer.concat([authenticatorData, sha256(clientDataJSON)]);
    const signature = sign("sha256", signed, this.keys.privateKey);
    return this.credential({ clientDataJSON, authenticatorData, signature });
  }

  private header(flags: number): Buffer {
    const state = Buffer.from([USER_PRESENT_AND_VERIFIED | flags, 0, 0, 0, this.counter]);
    return Buffer.concat([sha256(this.rpId), state]);
  }

  private clientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  private credential(parts: Record<string, Buffer>): object {
    const id = this.id.toString("base64url");
    const encoded = Object.entries(parts).map(([name, part]) => [name, part.toString("base64url")]);
    return { id, rawId: id, type: "public-key", response: Object.fromEntries(encoded) };
  }
}
