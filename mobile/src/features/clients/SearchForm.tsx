import type { Point } from "@hotel-invest/common";
import {
  LARGE_COMPANY_STAFF,
  MAX_COMPANIES_KEPT,
  type NewClientSearch,
} from "@hotel-invest/common/clients";
import { router, useNavigation } from "expo-router";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import {
  Button,
  CityPicker,
  confirm,
  Field,
  Notice,
  Segmented,
  Text,
  useErrorMessage,
} from "@/components/ui";
import { useEntitlements } from "@/features/membership/entitlements.api";
import { PinField } from "@/features/places";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { useOnline, useUser } from "@/redux/hooks";
import { usePaidRequest } from "@/redux/usePaidRequest";
import { ROUTES } from "@/services/routes";
import { useRunClientSearchMutation } from "./clients.api";
import { clientStrings } from "./clients.strings";
import { useOwnedSearch } from "./useOwnedSearch";

const RADII_KM = [1, 2, 3, 4, 5];

/** The price, the button, and what went wrong with this very request. A result already owned leads. */
function RunSearch({
  request,
  missing,
}: {
  request: NewClientSearch | null;
  missing: string;
}): ReactElement {
  const strings = useStrings(clientStrings);
  const errorMessage = useErrorMessage();
  const language = useLanguage();
  const online = useOnline();
  const owned = useOwnedSearch(request);
  const navigation = useNavigation();
  const { creditsLeft, holds } = useEntitlements();
  const sendOnce = usePaidRequest("clientSearch");
  const [runSearch] = useRunClientSearchMutation();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<{ asked: string; problem: string }>();
  const asked = JSON.stringify([request, missing, holds("clientFinderYear"), creditsLeft]);
  const price = holds("clientFinderYear")
    ? strings.withPass
    : creditsLeft !== undefined && strings.cost(creditsLeft);

  async function run(): Promise<void> {
    if (!request) return setOutcome({ asked, problem: missing });
    const question = {
      title: strings.againTitle,
      message: strings.againMessage,
      confirmLabel: strings.again,
    };
    if (owned && !holds("clientFinderYear") && !(await confirm(question))) return;
    setOutcome(undefined);
    setBusy(true);
    try {
      const search = await sendOnce(request, (key) => runSearch({ data: request, key }).unwrap());
      if (search.keptCount === 0) setOutcome({ asked, problem: strings.nothingFound });
      else if (navigation.isFocused()) router.push(ROUTES.clientSearch(search.id));
    } catch (error) {
      setOutcome({ asked, problem: errorMessage(error) });
    }
    setBusy(false);
  }

  return (
    <View className="gap-2">
      {outcome?.asked === asked && <Notice tone="warning" message={outcome.problem} />}
      {owned && (
        <Button
          size="small"
          icon="document-text-outline"
          label={strings.owned(formatDate(owned.createdAt, language))}
          onPress={() => router.push(ROUTES.clientSearch(owned.id))}
        />
      )}
      <Button
        label={strings.find}
        variant={owned ? "secondary" : "primary"}
        disabled={!online}
        loading={busy}
        onPress={run}
      />
      <Text variant="caption" className="text-center">
        {online
          ? [price, strings.cap(MAX_COMPANIES_KEPT)].filter(Boolean).join("\n")
          : strings.offline}
      </Text>
    </View>
  );
}

export function SearchForm(): ReactElement {
  const strings = useStrings(clientStrings);
  const [byCity, setByCity] = useState(false);
  const [spot, setSpot] = useState<(Point & { label?: string }) | null>(null);
  const [radiusKm, setRadiusKm] = useState(3);
  const [cityCode, setCityCode] = useState(useUser()?.city || null);
  const modes = [
    { value: false, label: strings.around },
    { value: true, label: strings.byCity },
  ];
  return (
    <View className="gap-4">
      <Segmented label={strings.mode} options={modes} value={byCity} onChange={setByCity} />
      {byCity ? (
        <CityPicker
          value={cityCode}
          onChange={setCityCode}
          hint={strings.cityHint(LARGE_COMPANY_STAFF)}
        />
      ) : (
        <>
          <PinField
            value={spot}
            radiusKm={radiusKm}
            onChange={({ lat, lng }, match) => setSpot({ lat, lng, label: match?.name })}
          />
          <Field label={strings.radius}>
            <Segmented
              label={strings.radius}
              options={RADII_KM.map((value) => ({ value, label: strings.km(value) }))}
              value={radiusKm}
              onChange={setRadiusKm}
            />
          </Field>
        </>
      )}
      <RunSearch
        request={byCity ? (cityCode ? { cityCode } : null) : spot && { ...spot, radiusKm }}
        missing={byCity ? strings.needCity : strings.needPin}
      />
    </View>
  );
}
