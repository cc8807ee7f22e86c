import type { RoiInputs } from "../roi/index.ts";
import type { Assumptions } from "./assumptions.ts";
import { outlay } from "./cash.ts";

const ROI_DAYS_A_MONTH = 30;

/**
 * A settled month of the plan, for the ROI calculator. VAT, upkeep and the cost of nights sold go
 * under other costs, as does a fixed cost typed as one total. What the plan lacks is left to be asked.
 */
export function toRoiInputs(assumptions: Assumptions): Partial<RoiInputs> {
  const { plan, costs, terms, yearlyRentCents } = assumptions;
  const known = {
    rooms: costs.rooms,
    ...(yearlyRentCents !== null && { rentCents: Math.round(yearlyRentCents / 12) }),
    ...(costs.upfrontCents > 0 && outlay(costs) > 0 && { upfrontCents: outlay(costs) }),
  };
  if (!terms) return known;

  const occupancy = Math.round(terms.occupancy * 1000) / 1000;
  const nights = terms.rooms * occupancy * ROI_DAYS_A_MONTH;
  const roomRevenue = nights * terms.adrCents;
  const wholeYuan = (cents: number): number => Math.round(cents / 100) * 100;
  const byLine = plan.yearlyFixedCostCents === undefined;
  const [staff, energy] = byLine ? [terms.yearlyStaffCents, terms.yearlyEnergyCents] : [0, 0];
  const revenue = roomRevenue * (1 + terms.otherIncomeShare);
  const otherFixed = (terms.yearlyFixedCostCents - staff - energy) / 12;
  return {
    ...known,
    adrCents: terms.adrCents,
    occupancy,
    otherIncomeCents: wholeYuan(roomRevenue * terms.otherIncomeShare),
    franchiseCents: wholeYuan(revenue * terms.revenueShare),
    staffCents: wholeYuan(staff / 12),
    energyCents: wholeYuan(energy / 12),
    otherCostCents: wholeYuan(
      otherFixed + nights * terms.costPerNightCents + revenue * terms.vatShare,
    ),
  };
}
