/** Turns what an owner sent into the columns to store, checking the rules that need the server. */
import {
  listingFieldsSchema,
  requireComplete,
  type ListingFields,
  type ListingStatus,
} from "@hotel-invest/common/listings";
import type { Geography, Location } from "../../geo/geography.ts";
import { invalidFields } from "../../http/errors.ts";
import { validate } from "../../http/route.ts";
import { foldForSearch } from "./listing-search.ts";
import type { ListingRow } from "./listings.table.ts";

const factsSchema = listingFieldsSchema.omit({ photoUrls: true });
const completeFactsSchema = factsSchema.superRefine(requireComplete);

export type ListingFacts = Omit<ListingFields, "photoUrls">;
export type ListingContent = ListingFacts & Pick<ListingRow, "city" | "district" | "searchText">;

/** Compatibility forms can fold to many characters each, and an index entry has a size limit. */
const MAX_SEARCH_TEXT = 300;

function locatePin(geography: Geography, { lat, lng }: ListingFacts): Location | null {
  if (lat === null || lng === null) return null;
  const location = geography.locate({ lat, lng });
  if (location) return location;
  throw invalidFields({
    lat: { en: "Place the pin in mainland China", zh: "请将位置标在中国大陆范围内" },
  });
}

export function listingContent(
  geography: Geography,
  given: ListingFacts,
  status: ListingStatus,
): ListingContent {
  const facts = validate(status === "pending" ? completeFactsSchema : factsSchema, given);
  const { city, district } = locatePin(geography, facts) ?? {};
  const words = [
    facts.title,
    city?.name,
    city?.nameEn,
    district?.name,
    district?.nameEn,
    facts.address,
  ];
  return {
    ...facts,
    city: city?.code ?? null,
    district: district?.code ?? null,
    searchText: [...foldForSearch(words.join(" "))].slice(0, MAX_SEARCH_TEXT).join(""),
  };
}
