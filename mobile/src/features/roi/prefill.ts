/** Other screens hand figures to the calculator in its URL. */
import { queryNumber } from "@hotel-invest/common";
import {
  brandFeesSchema,
  roiInputsSchema,
  type BrandFees,
  type RoiInputs,
} from "@hotel-invest/common/roi";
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

/** `scenario` is the id of a saved one, which saving then replaces. */
export const openRoi = (
  params: Partial<RoiInputs & BrandFees & { name: string; scenario: string }>,
): void => router.push({ pathname: ROUTES.roi, params });

export const startingFees = (params: Record<string, unknown>): BrandFees | null =>
  brandFeesSchema.safeParse({
    franchiseFeeCents: Number(params.franchiseFeeCents),
    feePerRoomCents: Number(params.feePerRoomCents),
  }).data ?? null;

/** Monthly amounts start at 0 and the rest blank. A parameter that isn't a valid input is ignored. */
export function startingInputs(params: Record<string, unknown>): Partial<RoiInputs> {
  const given = Object.entries(roiInputsSchema.shape).flatMap(([name, schema]) => {
    const { data } = queryNumber(schema).safeParse(params[name]);
    return data === undefined ? [] : [[name, data]];
  });
  return Object.fromEntries([...MONTHLY_AMOUNTS.map((name) => [name, 0]), ...given]);
}
