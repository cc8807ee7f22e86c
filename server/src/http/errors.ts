/** The refusals that features throw. `error-reply.ts` turns them into replies. */
import type { Wording } from "@hotel-invest/common";

export type ErrorStatus = 400 | 401 | 402 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;

/** A refusal that the caller is told about, in the language of their Accept-Language. */
export class ApiError extends Error {
  constructor(
    readonly status: ErrorStatus,
    readonly code: string,
    readonly wording: Wording,
    readonly details: { fields?: Record<string, Wording>; retryAfterSeconds?: number } = {},
  ) {
    super(wording.en);
  }
}

export function invalidFields(fields: Record<string, Wording>): ApiError {
  const list = (language: keyof Wording): string =>
    Object.entries(fields)
      .map(([field, wording]) => `${field}: ${wording[language]}`)
      .join("; ");
  return new ApiError(400, "bad_input", { en: list("en"), zh: list("zh") }, { fields });
}

/** A refusal with a code of its own, which a form shows beside `field`. */
export const refusalAt = (
  field: string,
  status: ErrorStatus,
  code: string,
  wording: Wording,
): ApiError => new ApiError(status, code, wording, { fields: { [field]: wording } });

/** Also for what belongs to someone else, so that ids can't be probed. */
export const notFound = (): ApiError =>
  new ApiError(404, "not_found", { en: "Not found", zh: "内容不存在" });

export function found<Row>(row: Row | null | undefined): Row {
  if (row == null) throw notFound();
  return row;
}

/** The row that a query read, changed or deleted, or a 404 if there was none. */
export const foundRow = async <Row>(query: PromiseLike<Row[]>): Promise<Row> =>
  found((await query)[0]);

export const paymentRequired = (wording: Wording): ApiError =>
  new ApiError(402, "payment_required", wording);
