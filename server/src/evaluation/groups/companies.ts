import { LARGE_COMPANY_STAFF } from "@hotel-invest/common/clients";
import { blank } from "@hotel-invest/common/report";
import { addByCategory } from "../../market/snapshot/categories.ts";
import type { Area } from "../area.ts";
import {
  allOf,
  counted,
  measured,
  mostlyKnown,
  sharesOf,
  tooFew,
  type Readings,
} from "../readings.ts";
import { ranked, sum } from "../../statistics.ts";

const TOP_INDUSTRIES = 5;
const IDS = ["companies", "large_firms", "industry_mix"] as const;

export function companies({ city, snapshots, circle }: Area): Readings<(typeof IDS)[number]> {
  if (city.companies.index.size === 0) return allOf(IDS, blank("no_data"));
  let count = 0;
  let staffKnown = 0;
  let large = 0;
  const byIndustry = new Map<string, number>();
  for (const { index, staff, industries } of snapshots.map((snapshot) => snapshot.companies)) {
    const rows = circle ? index.search(circle, circle.radiusKm) : staff.map((_, row) => row);
    count += rows.length;
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at];
      if (staff[row] >= 0) staffKnown++;
      if (staff[row] >= LARGE_COMPANY_STAFF) large++;
    }
    addByCategory(byIndustry, industries, rows);
  }
  const classified = sum([...byIndustry.values()]);
  const top = ranked(byIndustry).slice(0, TOP_INDUSTRIES);
  return {
    companies: counted(count),
    large_firms: mostlyKnown(staffKnown, count)
      ? measured(large, staffKnown, count)
      : tooFew(staffKnown),
    industry_mix:
      classified === 0 ? tooFew(0) : measured(sharesOf(top, classified), classified, count),
  };
}
