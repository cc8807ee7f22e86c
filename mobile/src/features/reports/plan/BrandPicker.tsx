import { formatNumber, formatYuan, TIER_NAMES, type Language } from "@hotel-invest/common";
import {
  brandsIn,
  outlookFor,
  type Forecast,
  type ForecastBrand,
  type HotelChoice,
} from "@hotel-invest/common/forecast";
import { alternative } from "@hotel-invest/common/lease";
import { verdictStrings } from "@hotel-invest/common/report-text";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  EmptyState,
  Icon,
  ListGroup,
  ListRow,
  Notice,
  SearchField,
  Sheet,
  Text,
} from "@/components/ui";
import { useLanguage } from "@/i18n";
import { useShownReport } from "../figures/report-context";
import { brandChoiceStrings } from "./brand-choice.strings";
import { useChooseHotel } from "./useChooseHotel";

type Choice = Omit<HotelChoice, "newRooms">;

/** As far as chains usually protect. */
const TERRITORY_KM = 3;

const kmText = (km: number): string => `${formatNumber(km, km < 10 ? 1 : 0)} km`;

function nameOf({ brand, independent }: Partial<Choice>, language: Language): string {
  return brand ?? verdictStrings[language][independent ? "independent" : "typicalChain"];
}

function noteOf(
  { brand, independent }: Partial<Choice>,
  known: ForecastBrand | null,
  language: Language,
): string {
  const strings = brandChoiceStrings[language];
  if (!brand) return independent ? strings.noFees : strings.anyBrand;
  return known?.nearestKm == null ? strings.noneOnFile : strings.nearest(kmText(known.nearestKm));
}

function BrandList({
  forecast,
  onChoose,
}: {
  forecast: Forecast;
  onChoose(choice: Choice): void;
}): ReactElement {
  const [{ report, appraisal }, language] = [useShownReport(), useLanguage()];
  const [{ tier, plan }, strings] = [appraisal, brandChoiceStrings[language]];
  const [search, setSearch] = useState("");
  const wanted = search.trim().toLowerCase();
  const brands = brandsIn(forecast)
    .filter((brand) => (wanted ? brand.name.toLowerCase().includes(wanted) : brand.tier === tier))
    .map((brand) => ({ tier: brand.tier, brand: brand.name }));

  function row(choice: Choice): ReactElement {
    const outlook = outlookFor(forecast, { ...choice, newRooms: 0 }, report.survey);
    const note = noteOf(choice, outlook?.brand ?? null, language);
    const name = nameOf(choice, language);
    return (
      <ListRow
        testID="brand-choice"
        title={name}
        subtitle={wanted ? `${TIER_NAMES[choice.tier][language]} · ${note}` : note}
        value={outlook ? formatYuan(outlook.listPriceCents) : undefined}
        trailing={
          <View className="w-5">
            {name === nameOf(plan, language) && <Icon name="checkmark" color="primary" />}
          </View>
        }
        onPress={() => onChoose(choice)}
      />
    );
  }

  return (
    <>
      <SearchField
        label={strings.search}
        value={search}
        onChangeText={setSearch}
        className="mx-4"
      />
      <Text variant="caption" className="px-4 py-2">
        {strings.hint}
      </Text>
      <FlashList<Choice>
        data={wanted ? brands : [{ tier }, { tier, independent: true }, ...brands]}
        keyExtractor={(choice) => `${choice.independent} ${choice.brand}`}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <EmptyState icon="search-outline" title={strings.noMatch} message={strings.noMatchHint} />
        }
        renderItem={({ item }) => row(item)}
      />
    </>
  );
}

/** Nothing for a report with no forecast, which can't tell brands apart. */
export function BrandPicker(): ReactElement | null {
  const [{ report, appraisal }, language, chooseHotel] = [
    useShownReport(),
    useLanguage(),
    useChooseHotel(),
  ];
  const [{ plan, brand }, strings] = [appraisal, brandChoiceStrings[language]];
  const [open, setOpen] = useState(false);
  if (!report.forecast) return null;

  function choose(choice: Choice): void {
    setOpen(false);
    void chooseHotel(alternative(report, appraisal, choice));
  }

  const nearestKm = brand?.nearestKm ?? Infinity;
  const isInTerritory = !appraisal.wholeCity && !plan.takeover && nearestKm < TERRITORY_KM;
  return (
    <>
      <ListGroup>
        <ListRow
          testID="brand-picker"
          icon="ribbon-outline"
          title={nameOf(plan, language)}
          subtitle={[noteOf(plan, brand, language), brand?.nearestName].filter(Boolean).join(" · ")}
          trailing={
            <Text variant="label" tone="primary">
              {plan.brand ? strings.change : strings.choose}
            </Text>
          }
          onPress={() => setOpen(true)}
        />
      </ListGroup>
      {isInTerritory && <Notice tone="warning" message={strings.territory(kmText(nearestKm))} />}
      <Sheet tall open={open} title={strings.choose} onClose={() => setOpen(false)}>
        <BrandList forecast={report.forecast} onChoose={choose} />
      </Sheet>
    </>
  );
}
