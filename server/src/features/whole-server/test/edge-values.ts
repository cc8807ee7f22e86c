/** Values that a schema allows, most of them at its limits. */
import fc, { type Arbitrary } from "fast-check";
import { z } from "zod";
import { HUANGPU, SHANGHAI } from "./market.ts";

type Schema = z.core.JSONSchema.JSONSchema;

interface Scope {
  root: Schema;
  /** Of real things of every kind, the caller's and other people's. */
  ids: string[];
}

const INSTANTS = [
  "0000-01-01T00:00:00Z",
  "0001-01-01T00:00:00+14:00",
  "0099-12-31T23:59:59Z",
  "1969-12-31T23:59:59.999Z",
  "2028-02-29T00:00:00+23:59",
  "2038-01-19T03:14:08.123456789-16:00",
  "9999-12-31T23:59:59.9999Z",
  "9999-12-31T23:59:59-12:00",
];
const AREA_CODES = [SHANGHAI, HUANGPU, "110000", "810000", "000000", "999999"];
const CHARACTERS = [..."a店😀%_\\'\"<(*\n\u202e\u0301ß９"];
const INTEGER_WIDTHS = [2 ** 15, 2 ** 31, -(2 ** 31) - 1];
/** Stands in for a limit that the schema doesn't set. */
const LONG = 3000;

function numbers(schema: Schema): Arbitrary<number> {
  const min = Number(schema.minimum ?? schema.exclusiveMinimum ?? -Number.MAX_VALUE);
  const max = Number(schema.maximum ?? schema.exclusiveMaximum ?? Number.MAX_VALUE);
  const whole = schema.type === "integer";
  const edges = [min, min + 1, max, max - 1, 0, 1, ...INTEGER_WIDTHS];
  if (!whole) edges.push(Number.MIN_VALUE, 1e-300, 1e-9, 0.1 + 0.2);
  return fc.oneof(
    { weight: 3, arbitrary: fc.constantFrom(...edges.filter((n) => n >= min && n <= max)) },
    fc.double({ min, max, noNaN: true }).map((n) => (whole ? Math.round(n) : n)),
  );
}

/** Cursors as the server writes them, with keys of any kind. */
function cursors({ ids }: Scope): Arbitrary<string> {
  const instant = fc.constantFrom(...INSTANTS, "0001-01-01T00:00:00.000Z");
  const number = fc.constantFrom(0, -1, 1.5, 1e300, Number.MIN_VALUE, ...INTEGER_WIDTHS);
  const id = fc.constantFrom(...ids);
  const keys = fc.tuple(
    fc.oneof(instant, instant, number, fc.jsonValue()),
    fc.oneof(id, id, number),
  );
  return keys.map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"));
}

function texts(schema: Schema, scope: Scope): Arbitrary<string> {
  if (schema.format === "uuid") return fc.oneof(fc.constantFrom(...scope.ids), fc.uuid());
  if (schema.format === "date-time") return fc.constantFrom(...INSTANTS);
  if (schema.pattern) {
    const pattern = new RegExp(schema.pattern);
    const known = [...AREA_CODES, ...scope.ids.map((id) => `/api/uploads/${id}`)];
    const fitting = known.filter((text) => pattern.test(text));
    return fitting.length > 0 ? fc.constantFrom(...fitting) : fc.stringMatching(pattern);
  }
  const { minLength = 0, maxLength = LONG } = schema;
  return fc.oneof(
    fc
      .tuple(fc.constantFrom(...CHARACTERS), fc.constantFrom(minLength, maxLength))
      .map(([character, length]) => character.repeat(length)),
    fc.string({ unit: fc.constantFrom(...CHARACTERS), minLength, maxLength }),
    fc.string({ unit: "grapheme", minLength, maxLength }),
  );
}

function lists(schema: Schema, example: unknown, scope: Scope): Arbitrary<unknown[]> {
  const { minItems = 0, maxItems = 100 } = schema;
  const item = values(schema.items as Schema, (example as unknown[] | undefined)?.[0], scope);
  return fc.oneof(
    fc.array(item, { minLength: minItems, maxLength: Math.min(maxItems, minItems + 3) }),
    item.map((repeated) => Array(maxItems).fill(repeated)),
  );
}

function objects(schema: Schema, example: unknown, scope: Scope): Arbitrary<object> {
  const given = (example ?? {}) as Record<string, unknown>;
  if (schema.propertyNames) {
    const [key, value] = [schema.propertyNames, schema.additionalProperties] as Schema[];
    const keys = values(key, undefined, scope) as Arbitrary<string>;
    return fc.dictionary(keys, values(value, undefined, scope));
  }
  // Most fields stay as in the example, or few requests would pass the rules that span fields.
  const fields = Object.entries(schema.properties ?? {}).map(([name, field]) => {
    const fresh = name === "cursor" ? cursors(scope) : values(field as Schema, given[name], scope);
    if (given[name] === undefined && schema.required?.includes(name)) return [name, fresh];
    const weight = Object.keys(schema.properties ?? {}).length > 4 ? 3 : 1;
    return [name, fc.oneof({ weight, arbitrary: fc.constant(given[name]) }, fresh)];
  });
  return fc.record(Object.fromEntries(fields));
}

function values(schema: Schema, example: unknown, scope: Scope): Arbitrary<unknown> {
  const named = schema.$ref && scope.root.$defs?.[schema.$ref.replace("#/$defs/", "")];
  if (named) return values(named, example, scope);
  const options =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) && schema.type.map((type) => ({ ...schema, type })));
  if (options) return fc.oneof(...options.map((option) => values(option, example, scope)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ("const" in schema) return fc.constant(schema.const);
  switch (schema.type) {
    case "object":
      return objects(schema, example, scope);
    case "array":
      return lists(schema, example, scope);
    case "string":
      return texts(schema, scope);
    case "number":
    case "integer":
      return numbers(schema);
    case "boolean":
      return fc.boolean();
    case "null":
      return fc.constant(null);
    default:
      return fc.jsonValue();
  }
}

/** Variations on a valid `example`. */
export function edgeValues(schema: z.ZodType, example: unknown, ids: string[]): Arbitrary<unknown> {
  const root = z.toJSONSchema(schema, { io: "input", unrepresentable: "any" });
  return values(root, example, { root, ids });
}
