import { joiningFeesCents } from "@hotel-invest/common/brands";
import { calculateRoi, newRoiScenarioSchema, roiInputsSchema } from "@hotel-invest/common/roi";
import { router, useLocalSearchParams } from "expo-router";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { ScrollView, View } from "react-native";
import {
  Button,
  FormError,
  IconButton,
  Notice,
  NumberField,
  Screen,
  Section,
  TextField,
  toast,
  useLeaveGuard,
  useZodForm,
  YuanField,
} from "@/components/ui";
import { useStrings } from "@/i18n";
import { useRequireSignIn } from "@/redux/gates";
import { useOnline } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { MONTHLY_AMOUNTS, startingFees, startingInputs } from "./prefill";
import { useSaveRoiScenarioMutation } from "./roi.api";
import { roiStrings } from "./roi.strings";
import { RoiFigures } from "./RoiFigures";

const PAIRS = "flex-row flex-wrap gap-3";
const HALF = "grow basis-[45%]";

export function RoiScreen(): ReactElement {
  const strings = useStrings(roiStrings);
  const params = useLocalSearchParams<{
    name?: string;
    scenario?: string;
  }>();
  const form = useZodForm(
    newRoiScenarioSchema,
    {
      name: String(params.name ?? ""),
      inputs: startingInputs(params),
    },
    { mode: "onChange" },
  );
  const { control, formState, getValues, setValue } = form;
  const typed = useWatch({ control, name: "inputs" });
  const [savedId, setSavedId] = useState(params.scenario);
  // A brand's fees follow the rooms, until the user types an investment of their own.
  const fees = startingFees(params);
  const feesCents = fees && joiningFeesCents(fees, typed.rooms || 0);
  const brandFees = typed.upfrontCents === feesCents ? fees : null;
  const earlierFees = useRef(feesCents);
  useEffect(() => {
    const isFeesOnly = getValues("inputs.upfrontCents") === earlierFees.current;
    if (feesCents !== null && isFeesOnly) setValue("inputs.upfrontCents", feesCents);
    earlierFees.current = feesCents;
  }, [feesCents, getValues, setValue]);
  const inputs = roiInputsSchema.safeParse(typed).data;
  const [saveScenario] = useSaveRoiScenarioMutation();
  const requireSignIn = useRequireSignIn();
  const online = useOnline();
  useLeaveGuard(Object.keys(formState.dirtyFields).length > 0);
  const save = form.submit(async (scenario, key) => {
    setSavedId(
      (await saveScenario({ id: savedId, data: { ...scenario, brandFees }, key }).unwrap()).id,
    );
    form.reset(scenario);
    toast(strings.saved);
  });
  const half = { control, className: HALF, selectTextOnFocus: true };

  return (
    <Screen
      title={strings.title}
      scroll={false}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={strings.scenarios}
          onPress={() => router.push(ROUTES.scenarios)}
        />
      }
    >
      {/* Outside the scrolling part, so that it stays in view while any figure is typed. */}
      <View className="border-b border-border px-4 py-3" aria-live="polite">
        <RoiFigures result={inputs ? calculateRoi(inputs) : null} />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled">
        <View className="gap-4 px-4 pb-12 pt-2">
          <Section title={strings.hotel}>
            <View className={PAIRS}>
              <NumberField {...half} name="inputs.rooms" label={strings.rooms} />
              <YuanField {...half} name="inputs.adrCents" label={strings.adr} />
              <NumberField
                {...half}
                name="inputs.occupancy"
                label={strings.occupancy}
                hint={strings.occupancyHint}
              />
              <YuanField {...half} name="inputs.upfrontCents" label={strings.upfront} />
            </View>
            {brandFees ? <Notice tone="warning" message={strings.feesOnly} /> : null}
          </Section>
          <Section title={strings.income} hint={strings.incomeHint}>
            <View className={PAIRS}>
              {MONTHLY_AMOUNTS.map((name) => (
                <YuanField key={name} {...half} name={`inputs.${name}`} label={strings[name]} />
              ))}
            </View>
          </Section>
          <TextField control={control} name="name" label={strings.name} />
          <FormError form={form} />
          <Button
            label={strings.save}
            disabled={!online}
            loading={formState.isSubmitting}
            onPress={() => requireSignIn(save)}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
