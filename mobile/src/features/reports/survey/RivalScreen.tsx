import { rivalFrom, type Forecast, type SurveyedRival } from "@hotel-invest/common/forecast";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  confirm,
  FormError,
  Screen,
  Section,
  SkeletonRows,
  SwitchRow,
  TextField,
  useField,
  useLeaveGuard,
} from "@/components/ui";
import { PhotoPickerField } from "@/features/uploads/PhotoPickerField";
import { useLanguage, useStrings } from "@/i18n";
import { useOnline } from "@/redux/hooks";
import { newId } from "@/services/ids";
import { ROUTES } from "@/services/routes";
import { useShownReport } from "../figures/report-context";
import { WithReport } from "../figures/WithReport";
import { HotelFields, NightFields } from "./RivalFields";
import { stopText } from "./survey-text";
import { useSurveyPhotosQuery } from "../survey-photos.api";
import { surveyStrings } from "./survey.strings";
import { NoForecast } from "./SurveyScreen";
import { useRivalForm } from "./useRivalForm";
import { isDue, nightsAgo, walkOf } from "./walk";

interface RivalProps {
  forecast: Forecast;
  rival: SurveyedRival;
  subtitle?: string;
  photos: string[];
  night: string;
  onChooseNight(night: string): void;
  onNext?(): void;
}

function Rival({
  forecast,
  rival,
  subtitle,
  photos,
  night,
  onChooseNight,
  onNext,
}: RivalProps): ReactElement {
  const [{ report }, strings] = [useShownReport(), useStrings(surveyStrings)];
  const { form, dates, save, remove } = useRivalForm(report.id, rival, photos);
  const { control } = form;
  const excluded = useField({ control, name: "excluded" });
  const release = useLeaveGuard(form.formState.isDirty);

  function leave(): void {
    release();
    router.dismissTo(ROUTES.survey(report.id));
  }

  async function saveThen(go: () => void): Promise<void> {
    await form.submit((values) => save(values).then(go))();
    const atFault = dates.find((_, at) => form.getFieldState(`visits.${at}`).invalid);
    if (atFault) onChooseNight(atFault);
  }

  async function askToRemove(): Promise<void> {
    const question = {
      title: strings.remove,
      message: strings.removeMessage,
      confirmLabel: strings.remove,
    };
    if (await confirm({ ...question, destructive: true })) await remove().then(leave);
  }

  const footer = (
    <>
      <FormError form={form} />
      <View className="flex-row gap-2">
        <Button
          label={strings.save}
          variant={onNext ? "outline" : "primary"}
          className="grow"
          onPress={() => saveThen(leave)}
        />
        {onNext && (
          <Button
            label={strings.saveAndNext}
            className="grow-[2]"
            onPress={() => saveThen(onNext)}
          />
        )}
      </View>
    </>
  );
  const hotelFields = <HotelFields form={form} forecast={forecast} />;
  return (
    <Screen title={rival.name || strings.add} subtitle={subtitle} footer={footer}>
      {!rival.name && hotelFields}
      <NightFields
        form={form}
        dates={dates}
        night={dates.includes(night) ? night : dates[0]}
        onChoose={onChooseNight}
      />
      <SwitchRow
        label={strings.excluded}
        hint={strings.excludedHint}
        value={excluded.value === true}
        onChange={excluded.onChange}
        className="px-0"
      />
      <TextField control={control} name="note" label={strings.note} multiline />
      <PhotoPickerField
        control={control}
        name="photos"
        label={strings.photos}
        hint={strings.photosHint}
      />
      {rival.name !== "" && <Section title={strings.about}>{hotelFields}</Section>}
      {report.survey?.rivals.includes(rival) && (
        <Button label={strings.remove} variant="destructive" onPress={askToRemove} />
      )}
    </Screen>
  );
}

/** Goes from one hotel to the next in place, keeping the night that was chosen. */
function Walking({ forecast }: { forecast: Forecast }): ReactElement {
  const [{ report, appraisal }, language] = [useShownReport(), useLanguage()];
  const asked = useLocalSearchParams<{ rival?: string }>().rival;
  const [id, setId] = useState(() => asked ?? newId());
  const [night, setNight] = useState(() => nightsAgo(0));
  const stops = walkOf(forecast, appraisal.tier, report.survey);
  const at = stops.findIndex(({ rival }) => rival.id === id);
  const stop = at < 0 ? undefined : stops[at];
  const next = stop && stops.slice(at + 1).find((later) => isDue(later, night));
  const unlisted = { ...forecast, name: "", brand: null, tier: appraisal.tier, rooms: null };
  const rival = stop?.rival ?? { ...rivalFrom(unlisted), id, added: true };

  const { data: urls, isLoading } = useSurveyPhotosQuery(report.id);
  if (useOnline() && isLoading && rival.photoIds.length > 0) {
    return (
      <Screen title={rival.name}>
        <SkeletonRows />
      </Screen>
    );
  }
  const photos = rival.photoIds.map(
    (photo) => urls?.[photo] ?? (photo.includes(":") ? photo : `/api/uploads/${photo}`),
  );
  return (
    <Rival
      key={id}
      {...{ forecast, rival, photos, night }}
      subtitle={stop && stopText(stop, language)}
      onChooseNight={setNight}
      onNext={next && (() => setId(next.rival.id))}
    />
  );
}

function Surveying(): ReactElement {
  const { forecast } = useShownReport().report;
  return forecast ? <Walking forecast={forecast} /> : <NoForecast />;
}

export function RivalScreen(): ReactElement {
  return (
    <WithReport title={useStrings(surveyStrings).title}>
      <Surveying />
    </WithReport>
  );
}
