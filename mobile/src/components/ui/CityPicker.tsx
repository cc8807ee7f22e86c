import { areaName } from "@hotel-invest/common/geo";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useLanguage, useStrings } from "@/i18n";
import { useCities, useCityName } from "@/redux/cities.api";
import { CityByProvince } from "./CityByProvince";
import { Chip } from "./Chips";
import { Field, Opener, type FieldProps } from "./Field";
import { Icon } from "./Icon";
import { SearchField } from "./Input";
import { kitStrings } from "./kit.strings";
import { ListRow } from "./ListRow";
import { QueryView } from "./QueryView";
import { Sheet } from "./Sheet";
import { EmptyState } from "./states";

interface CityChoice {
  /** A city's code. */
  value: string | null | undefined;
  onChange(code: string | null): void;
  /** Adds a first row, such as "All cities", that chooses null. */
  anyLabel?: string;
}

export interface CityPickerProps extends CityChoice, Partial<FieldProps> {
  /** A labelled form control, or a chip for a row of filters. */
  variant?: "field" | "chip";
}

// Beijing, Shanghai, Guangzhou, Shenzhen, Chengdu and Hangzhou are a tap away, and head a search.
const MOST_ASKED = ["110000", "310000", "440100", "440300", "510100", "330100"];
const rankOf = (code: string): number =>
  MOST_ASKED.includes(code) ? MOST_ASKED.indexOf(code) : Number(code);
const bare = (text: string): string => text.toLowerCase().replace(/[\s'’]/g, "");

function CityList({ value, onChange, anyLabel }: CityChoice): ReactElement {
  const strings = useStrings(kitStrings);
  const language = useLanguage();
  const cities = useCities();
  const [search, setSearch] = useState("");
  const matches = (cities.data ?? [])
    .filter(({ code, name, nameEn }) =>
      search ? bare(name + nameEn).includes(bare(search)) : MOST_ASKED.includes(code),
    )
    .sort((a, b) => rankOf(a.code) - rankOf(b.code))
    .map((city) => ({ code: city.code, label: areaName(city, language) }));
  const rows = [...(anyLabel && !search ? [{ code: null, label: anyLabel }] : []), ...matches];
  return (
    <>
      <SearchField
        label={strings.searchCities}
        value={search}
        onChangeText={setSearch}
        className="mx-4 mb-2"
      />
      <QueryView query={cities}>
        {(all) => (
          <FlashList
            data={rows}
            keyExtractor={({ code }) => String(code)}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={<EmptyState icon="search-outline" title={strings.noCity} />}
            ListFooterComponent={
              search ? null : <CityByProvince cities={all} value={value} onChange={onChange} />
            }
            renderItem={({ item: { code, label } }) => (
              <ListRow
                title={label}
                className="min-h-12"
                trailing={
                  code === (value || null) ? <Icon name="checkmark" color="primary" /> : <View />
                }
                onPress={() => onChange(code)}
              />
            )}
          />
        )}
      </QueryView>
    </>
  );
}

export function CityPicker(props: CityPickerProps): ReactElement {
  const strings = useStrings(kitStrings);
  const { value, onChange, anyLabel, variant = "field", label = strings.city } = props;
  const [open, setOpen] = useState(false);
  const shown = useCityName()(value) || (anyLabel ?? strings.choose);
  function choose(code: string | null): void {
    setOpen(false);
    onChange(code);
  }
  return (
    <>
      {variant === "chip" ? (
        <Chip
          label={shown}
          aria-label={`${label}: ${shown}`}
          icon="chevron-down"
          selected={Boolean(value)}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Field {...props} label={label}>
          <Opener
            label={label}
            shown={shown}
            empty={!value && !anyLabel}
            invalid={Boolean(props.error)}
            onPress={() => setOpen(true)}
          />
        </Field>
      )}
      <Sheet tall open={open} title={label} onClose={() => setOpen(false)}>
        <CityList value={value} onChange={choose} anyLabel={anyLabel} />
      </Sheet>
    </>
  );
}
