import type { Point } from "@hotel-invest/common";
import { isRoughMatch, type PlaceMatch } from "@hotel-invest/common/geo";
import { useRef, useState } from "react";
import { useGeocode } from "@/features/places";
import type { ListingForm } from "./listing-form.schema";

type Lookup = { state: "none" | "missed" } | { state: "rough" | "found"; match: PlaceMatch };

export interface AddressPin {
  lookup: Lookup;
  /** Moves the pin to the address, unless the user placed it or this address was already tried. */
  followAddress(): Promise<void>;
  /** `match` is the search result that gave the point, if one did. */
  placeByHand(point: Point, match?: PlaceMatch): void;
}

function judge([best, ...others]: PlaceMatch[]): Lookup {
  if (!best) return { state: "missed" };
  const inManyCities = others.some(
    ({ name, cityCode }) => name === best.name && cityCode !== best.cityCode,
  );
  return { state: isRoughMatch(best) || inManyCities ? "rough" : "found", match: best };
}

export function useAddressPin({ getValues, setValue, clearErrors }: ListingForm): AddressPin {
  const geocode = useGeocode();
  const [lookup, setLookup] = useState<Lookup>({ state: "none" });
  const byHand = useRef(getValues("lat") !== null);
  const latest = useRef<{ address: string; done: Promise<void> }>(null);

  function setPin(point: Point | null): void {
    setValue("lat", point?.lat ?? null, { shouldDirty: true });
    setValue("lng", point?.lng ?? null, { shouldDirty: true });
    if (point) clearErrors("lat");
  }

  function show(result: Lookup): void {
    setLookup(result);
    setPin(result.state === "found" ? result.match : null);
  }

  async function lookUp(address: string): Promise<void> {
    const matches = await geocode(address).catch(() => null);
    if (byHand.current || latest.current?.address !== address) return;
    // A request that failed, unlike one that found nothing, is worth repeating.
    if (!matches) latest.current = null;
    show(judge(matches ?? []));
  }

  return {
    lookup,
    async followAddress() {
      const address = getValues("address").trim();
      if (byHand.current || address === "") return;
      if (latest.current?.address !== address) latest.current = { address, done: lookUp(address) };
      await latest.current.done;
    },
    placeByHand(point, match) {
      byHand.current = true;
      if (match && isRoughMatch(match)) return show({ state: "rough", match });
      setLookup({ state: "none" });
      setPin(point);
    },
  };
}
