import { PRODUCTS, type Product } from "@hotel-invest/common/accounts";
import { skipToken } from "@reduxjs/toolkit/query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { EmptyState, ListGroup, Section, Text } from "@/components/ui";
import { lockedCoverage } from "@/features/industry/coverage";
import { useIndustryDataQuery } from "@/features/industry/industry.api";
import { useLanguage, useStrings, useWording } from "@/i18n";
import { ROUTES } from "@/services/routes";
import type { Billing } from "./billing";
import { DistrictChoice } from "./DistrictChoice";
import { membershipStrings } from "./membership.strings";
import { OfferRow } from "./OfferRow";
import { TestStoreSheet } from "./TestStoreSheet";
import { useDistrict } from "./useDistrict";
import { usePurchase } from "./usePurchase";

type Kind = Product["kind"];
const USUAL_ORDER: Kind[] = ["queryCredit", "member", "districtUnlock", "clientFinderYear"];
const DISTRICT_FIRST: Kind[] = ["districtUnlock", "member", "queryCredit", "clientFinderYear"];

interface OffersProps {
  products: Product[];
  billing: Billing | undefined;
  /** The locked district that led here. */
  askedDistrict: string | undefined;
}

export function Offers({ products, billing, askedDistrict }: OffersProps): ReactElement {
  const strings = useStrings(membershipStrings);
  const say = useWording();
  const language = useLanguage();
  const [district, setDistrict] = useState(askedDistrict);
  const { cityCode } = useDistrict(district);
  const { buying, buy } = usePurchase((districtCode) => {
    // Going back would show the district that was asked about, which is still locked.
    if (askedDistrict && districtCode && districtCode !== askedDistrict)
      router.dismissTo({ pathname: ROUTES.industry, params: { cityCode, districtCode } });
    else router.back();
  });
  const [districtMissed, setDistrictMissed] = useState(false);
  const figures = useIndustryDataQuery(district ? { districtCode: district } : skipToken);
  const isEmpty = figures.currentData?.items.length === 0;
  const coverage = lockedCoverage(figures, language);
  // A district is paid for only once it has turned out to have figures.
  const scope = coverage || (figures.currentData && !isEmpty) ? district : undefined;
  const unchosen = districtMissed && !scope ? strings.chooseDistrict : undefined;

  function order(store: Billing, { id, kind }: Product): void {
    if (kind !== "districtUnlock") buy(store, id);
    else if (scope) buy(store, id, scope);
    else setDistrictMissed(true);
  }

  if (products.length === 0)
    return <EmptyState icon="pricetag-outline" title={strings.nothingOnSale} />;
  const groups = (askedDistrict ? DISTRICT_FIRST : USUAL_ORDER)
    .map((kind) => ({ kind, offers: products.filter((product) => product.kind === kind) }))
    .filter(({ offers }) => offers.length > 0);
  return (
    <>
      {groups.map(({ kind, offers }) => (
        <Section
          key={kind}
          title={strings.kinds[kind]}
          hint={say(PRODUCTS[offers[0].id].description)}
        >
          <ListGroup>
            {kind === "districtUnlock" && billing && (
              <DistrictChoice
                value={district}
                onChange={setDistrict}
                error={isEmpty ? strings.emptyDistrict : unchosen}
              />
            )}
            {kind === "districtUnlock" && coverage ? <Text className="p-4">{coverage}</Text> : null}
            {offers.map((product) => (
              <OfferRow
                key={product.id}
                {...{ product, scope }}
                buying={
                  kind === "districtUnlock" && figures.isFetching ? product.id : buying?.productId
                }
                onBuy={billing && (() => order(billing, product))}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
      <TestStoreSheet products={products} district={buying?.scope} />
    </>
  );
}
