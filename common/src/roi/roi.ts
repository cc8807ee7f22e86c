import type { RoiInputs, RoiResult } from "./roi.schema.ts";

const NIGHTS_A_MONTH = 30;

/** Only room revenue is rounded, to the fen; everything else follows from it exactly. */
export function calculateRoi(inputs: RoiInputs): RoiResult {
  const { rooms, adrCents, occupancy, otherIncomeCents, upfrontCents } = inputs;
  const { rentCents, franchiseCents, staffCents, energyCents, otherCostCents } = inputs;
  const monthlyRevenueCents =
    Math.round(rooms * adrCents * NIGHTS_A_MONTH * occupancy) + otherIncomeCents;
  const monthlyProfitCents =
    monthlyRevenueCents - (rentCents + franchiseCents + staffCents + energyCents + otherCostCents);
  return {
    monthlyRevenueCents,
    monthlyProfitCents,
    paybackMonths: monthlyProfitCents > 0 ? upfrontCents / monthlyProfitCents : null,
    annualReturn: (monthlyProfitCents * 12) / upfrontCents,
  };
}
