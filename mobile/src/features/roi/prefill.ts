/** Other screens hand figures to the calculator in its URL. */
import { queryNumber } from "@hotel-invest/common";
import { roiInputsSchema, type RoiInputs } from "@hotel-invest/common/roi";
import { router } from "expo-router";
import { ROUTES } from "@/services/routes";

export const MONTHLY_AMOUNTS = [
  "otherIncomeCents",
  "rentCents",
  "franchiseCents",
  "staffCents",
  "energyCents",
  "otherCostCents",
] as const;

/** `feesOnly` warns that the upfront investment is only a brand's fees. */
export const openRoi = (params: Partial<RoiInputs> & { name?: string; feesOnly?: 1 }): void =>
  router.push({ pathname: ROUTES.roi, params });

/** Monthly amounts start at 0 and the rest blank. A parameter that isn't a valid input is ignored. */
export function startingInputs(params: Record<string, unknown>): Partial<RoiInputs> {
  const given = Object.entries(roiInputsSchema.shape).flatMap(([name, schema]) => {
    const { data } = queryNumber(schema).safeParse(params[name]);
    return data === undefined ? [] : [[name, data]];
  });
  return Object.fromEntries([...MONTHLY_AMOUNTS.map((name) => [name, 0]), ...given]);
}
