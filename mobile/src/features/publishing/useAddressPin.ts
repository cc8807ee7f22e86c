import type { Point } from "@hotel-invest/common";
import { isRoughMatch, type PlaceMatch } from "@hotel-invest/common/geo";
import { certainMatch, isFarFromAddress } from "@hotel-invest/common/listings";
import { useRef, useState } from "react";
import { useGeocode } from "@/features/places";
import type { ListingForm } from "./listing-form.schema";

type Lookup =
  { state: "none" | "missed" | "offline" } | { state: "rough" | "found"; match: PlaceMatch };

export interface AddressPin {
  lookup: Lookup;
  /** Moves the pin to the address, unless the user placed it near there or this address was already tried. */
  followAddress(): Promise<void>;
  /** `match` is the search result that gave the point, if one did. */
  placeByHand(point: Point, match?: PlaceMatch): void;
}

function judge(matches: PlaceMatch[] | null): Lookup {
  if (!matches) return { state: "offline" };
  if (matches.length === 0) return { state: "missed" };
  return { state: certainMatch(matches) ? "found" : "rough", match: matches[0] };
}

export function useAddressPin({ getValues, setValue, clearErrors }: ListingForm): AddressPin {
  const geocode = useGeocode();
  const [lookup, setLookup] = useState<Lookup>({ state: "none" });
  /** The address as it read when the pin was placed. Until that changes, the pin stays. */
  const pinnedFor = useRef(getValues("lat") !== null ? getValues("address").trim() : null);
  const latest = useRef<{ address: string; done: Promise<void> }>(null);

  function setPin(point: Point | null): void {
    setValue("lat", point?.lat ?? null, { shouldDirty: true });
    setValue("lng", point?.lng ?? null, { shouldDirty: true });
    if (point) clearErrors("lat");
  }

  function show(result: Lookup): void {
    setLookup(result);
    setValue("pinLater", result.state === "offline");
    setPin(result.state === "found" ? result.match : null);
  }

  async function lookUp(address: string): Promise<void> {
    const matches = await geocode(address).catch(() => null);
    if (latest.current?.address !== address || pinnedFor.current === address) return;
    // A request that failed, unlike one that found nothing, is worth repeating.
    if (!matches) latest.current = null;
    const [lat, lng] = getValues(["lat", "lng"]);
    const isPlaced = pinnedFor.current !== null && lat !== null && lng !== null;
    if (isPlaced && !isFarFromAddress({ lat, lng }, matches ?? [])) return;
    pinnedFor.current = null;
    show(judge(matches));
  }

  return {
    lookup,
    async followAddress() {
      const address = getValues("address").trim();
      if (address === "" || address === pinnedFor.current) return;
      if (latest.current?.address !== address) latest.current = { address, done: lookUp(address) };
      await latest.current.done;
    },
    placeByHand(point, match) {
      pinnedFor.current = getValues("address").trim();
      if (match && isRoughMatch(match)) return show({ state: "rough", match });
      setLookup({ state: "none" });
      setPin(point);
    },
  };
}
