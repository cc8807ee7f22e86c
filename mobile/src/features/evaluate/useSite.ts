/** The site being looked at lives in the route, so it outlasts a reload and other screens can set it. */
import { distanceKm, latSchema, lngSchema, queryNumber, type Point } from "@hotel-invest/common";
import {
  planSchema,
  rentSchema,
  reportRequestSchema,
  type LeasePlan,
} from "@hotel-invest/common/report";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { z } from "zod";

export interface Site extends Point {
  label?: string;
  /** An area's centre or a phone's coarse position, which the user has yet to confirm. */
  rough?: boolean;
  /** What a listing or a city report handed over, for the report's lease plan. */
  plan?: Pick<
    LeasePlan,
    "rooms" | "areaSqm" | "rent" | "takeover" | "upfrontCents" | "leaseMonths" | "tier" | "brand"
  >;
}

/** Moved no further than this, the pin is still on the same site. */
const SAME_SITE_KM = 0.3;
const LONGEST_LABEL = 80;

// A link with one bad extra should still place its pin.
const ifValid = (field: z.ZodType<number | undefined>): z.ZodType<number | undefined> =>
  queryNumber(z.number())
    .pipe(field as z.ZodType<number, number>)
    .optional()
    .catch(undefined);

const paramsSchema = z.object({
  lat: queryNumber(latSchema),
  lng: queryNumber(lngSchema),
  label: z
    .string()
    .transform((text): string | undefined => [...text].slice(0, LONGEST_LABEL).join(""))
    .pipe(reportRequestSchema.shape.name)
    .catch(undefined),
  rough: z.stringbool().catch(false),
  rooms: ifValid(planSchema.shape.rooms),
  areaSqm: ifValid(planSchema.shape.areaSqm),
  monthlyRentCents: ifValid(rentSchema.shape.cents),
  takeover: z.stringbool().optional().catch(undefined),
  upfrontCents: ifValid(planSchema.shape.upfrontCents),
  leaseMonths: ifValid(planSchema.shape.leaseMonths),
  tier: planSchema.shape.tier.catch(undefined),
  brand: planSchema.shape.brand.catch(undefined),
});

function readSite(params: unknown): Site | null {
  const parsed = paramsSchema.safeParse(params);
  if (!parsed.success) return null;
  const { lat, lng, label, rough, monthlyRentCents: cents, ...terms } = parsed.data;
  const plan = {
    ...terms,
    rent: cents === undefined ? undefined : { cents, per: "month" as const },
  };
  const hasPlan = Object.values(plan).some((value) => value !== undefined);
  return { lat, lng, label, rough, plan: hasPlan ? plan : undefined };
}

/** The site once its pin has been moved by hand. */
export function movedTo(site: Site | null, point: Point): Site {
  const isSame = site && !site.rough && distanceKm(site, point) <= SAME_SITE_KM;
  return isSame ? { ...site, ...point } : point;
}

export function useSite(): [Site | null, (site: Site) => void] {
  // This screen's own, because a position can arrive after the user has gone to another.
  const navigation = useNavigation<{
    setParams(params: Record<string, string | undefined>): void;
  }>();
  const setSite = ({ lat, lng, label, rough, plan }: Site): void =>
    navigation.setParams({
      lat: lat.toFixed(6),
      lng: lng.toFixed(6),
      label,
      rough: rough ? "1" : undefined,
      rooms: plan?.rooms?.toString(),
      areaSqm: plan?.areaSqm?.toString(),
      monthlyRentCents: plan?.rent?.cents.toString(),
      takeover: plan?.takeover ? "1" : undefined,
      upfrontCents: plan?.upfrontCents?.toString(),
      leaseMonths: plan?.leaseMonths?.toString(),
      tier: plan?.tier,
      brand: plan?.brand,
    });
  return [readSite(useLocalSearchParams()), setSite];
}
