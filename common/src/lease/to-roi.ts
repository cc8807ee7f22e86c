import type { RoiInputs } from "../roi/index.ts";
import type { LeaseTerms } from "./terms.ts";

const ROI_DAYS_A_MONTH = 30;

/**
 * A settled month of the plan, for the ROI calculator. The plan doesn't split its running costs,
 * so they all go under other costs, and a rent that it lacks is left to be asked for.
 */
export function toRoiInputs(terms: LeaseTerms, yearlyRentCents: number | null): Partial<RoiInputs> {
  const occupancy = Math.round(terms.occupancy * 1000) / 1000;
  const nights = terms.rooms * occupancy * ROI_DAYS_A_MONTH;
  const roomRevenue = nights * terms.adrCents;
  const wholeYuan = (cents: number): number => Math.round(cents / 100) * 100;
  return {
    rooms: terms.rooms,
    adrCents: terms.adrCents,
    occupancy,
    otherIncomeCents: wholeYuan(roomRevenue * terms.otherIncomeShare),
    ...(yearlyRentCents !== null && { rentCents: Math.round(yearlyRentCents / 12) }),
    franchiseCents: wholeYuan(roomRevenue * (1 + terms.otherIncomeShare) * terms.revenueShare),
    staffCents: 0,
    energyCents: 0,
    otherCostCents: wholeYuan(terms.yearlyFixedCostCents / 12 + nights * terms.costPerNightCents),
    upfrontCents: terms.upfrontCents,
  };
}
