import {
  brandMatchQuerySchema,
  roomsInArea,
  SQM_PER_ROOM,
  type BrandMatchQuery,
} from "@hotel-invest/common/brands";
import { useEffect, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import {
  Button,
  CityField,
  NumberField,
  QueryView,
  Screen,
  SelectField,
  useZodForm,
  YuanField,
} from "@/components/ui";
import { useStrings } from "@/i18n";
import { useTierOptions } from "@/i18n/useTierOptions";
import { useUser } from "@/redux/hooks";
import { useBrandSegmentsQuery } from "./brands.api";
import { brandStrings } from "./brands.strings";
import { useSegmentOptions } from "./brands.utils";
import { MatchResults } from "./MatchResults";

export function BrandMatchScreen(): ReactElement {
  const strings = useStrings(brandStrings);
  const [project, setProject] = useState<BrandMatchQuery>();
  const form = useZodForm(brandMatchQuerySchema, { cityCode: useUser()?.city ?? "" });
  const { control, setValue } = form;
  const segmentsQuery = useBrandSegmentsQuery(undefined);
  const segments = useSegmentOptions();
  const tiers = useTierOptions();

  const areaSqm = Number(useWatch({ control, name: "areaSqm" }));
  useEffect(
    () => setValue("rooms", areaSqm >= SQM_PER_ROOM ? roomsInArea(areaSqm) : null),
    [areaSqm, setValue],
  );

  if (project) {
    return (
      <Screen
        key="results"
        title={strings.match}
        actions={
          <Button
            variant="ghost"
            size="small"
            label={strings.change}
            onPress={() => setProject(undefined)}
          />
        }
      >
        <MatchResults project={project} />
      </Screen>
    );
  }
  return (
    <Screen
      title={strings.match}
      footer={<Button label={strings.findBrands} onPress={form.submit(setProject)} />}
    >
      <QueryView query={segmentsQuery}>
        {() => (
          <>
            <CityField control={control} name="cityCode" />
            <YuanField
              control={control}
              name="budgetCents"
              label={strings.budget}
              hint={strings.budgetHint}
            />
            <NumberField control={control} name="areaSqm" label={strings.area} unit="m²" />
            <NumberField
              control={control}
              name="rooms"
              label={strings.rooms}
              hint={strings.roomsHint(SQM_PER_ROOM)}
            />
            <SelectField
              control={control}
              name="segment"
              label={strings.targetSegment}
              options={segments}
            />
            <SelectField
              control={control}
              name="tier"
              label={strings.tier}
              options={[{ value: undefined, label: strings.anyTier }, ...tiers]}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
