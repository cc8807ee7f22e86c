import { useState, type ReactElement } from "react";
import { Button, CityPicker, Notice, Sheet, Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useCities } from "@/redux/cities.api";
import { evaluateStrings } from "./evaluate.strings";
import { RunControls } from "./RunControls";

/** Opens a sheet that runs a whole city's report, starting from the pin's city. */
export function CityReportButton({ pinCityCode }: { pinCityCode: string | null }): ReactElement {
  const strings = useStrings(evaluateStrings);
  const [choice, setChoice] = useState<{ cityCode: string | null }>();
  const city = useCities().data?.find(({ code }) => code === choice?.cityCode);
  const close = (): void => setChoice(undefined);
  return (
    <>
      <Button
        variant="outline"
        label={strings.cityReport}
        onPress={() => setChoice({ cityCode: pinCityCode })}
      />
      <Sheet
        open={choice !== undefined}
        title={strings.cityReport}
        onClose={close}
        footer={
          <RunControls
            label={strings.runCity}
            request={city ? { cityCode: city.code } : null}
            disabled={!city?.covered}
            onLeave={close}
          />
        }
      >
        <Text tone="muted">{strings.cityIntro}</Text>
        <CityPicker
          label={strings.city}
          value={choice?.cityCode ?? null}
          onChange={(cityCode) => setChoice({ cityCode })}
        />
        {city?.covered === false && <Notice tone="warning" message={strings.notCovered} />}
      </Sheet>
    </>
  );
}
