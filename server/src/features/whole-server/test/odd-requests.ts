/** Requests to one route: half valid but extreme, and half spoilt in one place. */
import fc, { type Arbitrary } from "fast-check";
import type { RouteSpec } from "../../../http/services.ts";
import { edgeValues } from "./edge-values.ts";
import type { Call } from "./examples.ts";

export interface RawRequest {
  /** With its query. */
  path: string;
  headers: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

// These are source text, since `JSON.stringify` and `URLSearchParams` would mend many of them.
const BAD_JSON = [
  ...String.raw`null true 0 -0 -1 1.5 1e999 -1e999 1e-999 2147483648 9007199254740993 [] {} [null]
    [[]] "" "1" "NaN" "\u0000" "text\u0000text" "text\ud800" "\udc00text" "__proto__" "constructor"
    "2027-02-30T00:00:00Z" "2027-13" "../../database" {"__proto__":{"polluted":1}} {"length":1e9}
    {"constructor":{"prototype":{"polluted":1}}} {"toString":1} {"\u0000":1} { " undefined`.split(
    /\s+/,
  ),
  "",
  `"${"长".repeat(40_000)}"`,
  `"${"1".repeat(100_000)}!"`,
  `"${"a.".repeat(50_000)}@"`,
  "[".repeat(50_000) + "]".repeat(50_000),
  `${'{"a":'.repeat(20_000)}1${"}".repeat(20_000)}`,
  `[${"0,".repeat(60_000)}0]`,
];
const BAD_URL_TEXT = [
  ...`% %zz %E0%A4%A %ED%A0%80 %C0%80 %00 text%00text %20 %25 %0D%0A ..%2F..%2Fdatabase -1 -0 1.5
    1e999 NaN Infinity 0x10 2147483648 9007199254740993 null true [] __proto__ constructor bnVsbA
    e30 x&__proto__=1 1&limit=1&limit=2`.split(/\s+/),
  "",
  "9".repeat(5000),
];
const ODD_HEADERS = [
  { "accept-language": "zh;q=\xff" },
  { "accept-encoding": "identity" },
  { "accept-encoding": "gzip;q=x,,*" },
  { "content-type": "multipart/form-data" },
  { "idempotency-key": "\xff\t\xfe" },
  { "idempotency-key": "k".repeat(201) },
  { "x-forwarded-for": "nobody, ::" },
  ...["bytes=9-1", "bytes=-0", "bytes=1e9-", "bytes=0-1,5-9", "="].map((range) => ({ range })),
] as Record<string, string>[];

const SPOILT = "SPOILT-HERE";

interface Parts {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body: unknown;
}

/** Every copy of `value` in which one place, at any depth, is marked. */
function* markings(value: unknown): Generator {
  yield SPOILT;
  if (typeof value !== "object" || !value || value instanceof Uint8Array) return;
  const parts = Object.entries(value);
  for (const [key, part] of Array.isArray(value) ? parts.slice(0, 1) : parts) {
    for (const marked of markings(part)) {
      yield Object.assign(Array.isArray(value) ? [] : {}, value, { [key]: marked });
    }
  }
}

function spoil(parts: Parts, choice: number): Parts {
  const places = Object.entries(parts).flatMap(([name, part]) =>
    [...(part === undefined ? [] : markings(part))]
      .slice(name === "body" ? 0 : 1)
      .map((marked) => ({ ...parts, [name]: marked })),
  );
  return places[choice % places.length] ?? parts;
}

function write(
  spec: RouteSpec,
  parts: Parts,
  url: string,
  json: string,
): Omit<RawRequest, "headers"> {
  const { params, query, body } = parts;
  const path = spec.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name])));
  const given = Object.entries(query).filter(([, value]) => value !== undefined);
  const target = `${path}?${new URLSearchParams(given as string[][])}`;
  return {
    path: target.replace(SPOILT, () => url),
    body:
      body instanceof Uint8Array
        ? new Uint8Array(body)
        : JSON.stringify(body)?.replace(`"${SPOILT}"`, () => json),
  };
}

function damagedFiles(file: Uint8Array): Arbitrary<Uint8Array> {
  const place = fc.nat(Math.min(file.length - 1, 700));
  return fc.oneof(
    place.map((length) => file.slice(0, length)),
    fc.tuple(place, fc.nat(255)).map(([at, byte]) => new Uint8Array(file).with(at, byte)),
    fc.uint8Array(),
  );
}

export function oddRequests(spec: RouteSpec, example: Call, ids: string[]): Arbitrary<RawRequest> {
  const vary = (part: keyof Parts): Arbitrary<unknown> =>
    spec[part] ? edgeValues(spec[part], example[part], ids) : fc.constant(example[part]);
  const valid = fc.record({
    // A route with more to try is mostly aimed at the thing that it works on.
    params: fc.oneof(
      { weight: spec.body ? 5 : 1, arbitrary: fc.constant(example.params) },
      vary("params"),
    ),
    query: vary("query"),
    body: example.body instanceof Uint8Array ? damagedFiles(example.body) : vary("body"),
  }) as Arbitrary<Parts>;
  return fc
    .record({
      parts: fc.oneof(
        valid,
        fc.tuple(valid, fc.nat()).map(([parts, choice]) => spoil(parts, choice)),
      ),
      url: fc.constantFrom(...BAD_URL_TEXT),
      json: fc.constantFrom(...BAD_JSON),
      headers: fc.oneof({ weight: 3, arbitrary: fc.constant({}) }, fc.constantFrom(...ODD_HEADERS)),
    })
    .map(({ parts, url, json, headers }) => ({ ...write(spec, parts, url, json), headers }));
}
