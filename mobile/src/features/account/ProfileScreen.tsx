import {
  profileSchema,
  ROLES,
  type Profile,
  type Role,
  type User,
} from "@hotel-invest/common/accounts";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import { View } from "react-native";
import {
  Button,
  Chip,
  CityPicker,
  Field,
  FormError,
  Screen,
  SignedInOnly,
  TextField,
  toast,
  useField,
  useLeaveGuard,
  useZodForm,
} from "@/components/ui";
import { useStrings } from "@/i18n";
import { useAppDispatch, useUser } from "@/redux/hooks";
import { userUpdated } from "@/redux/session.slice";
import { goBack } from "@/services/navigation";
import { useSaveProfileMutation } from "./account.api";
import { accountStrings } from "./account.strings";

function RolesField({ control }: { control: Control<Profile> }): ReactElement {
  const strings = useStrings(accountStrings);
  const { value, onChange, error } = useField({ control, name: "roles" });
  const chosen = value as Role[];
  const toggle = (role: Role): void =>
    onChange(ROLES.filter((other) => (other === role) !== chosen.includes(other)));
  return (
    <Field label={strings.roles} error={error}>
      <View className="flex-row flex-wrap gap-x-2">
        {ROLES.map((role) => (
          <Chip
            key={role}
            role="checkbox"
            aria-checked={chosen.includes(role)}
            selected={chosen.includes(role)}
            icon={chosen.includes(role) ? "checkmark" : undefined}
            label={strings.roleNames[role]}
            onPress={() => toggle(role)}
          />
        ))}
      </View>
    </Field>
  );
}

function ProfileForm({ user: { displayName, city, roles } }: { user: User }): ReactElement {
  const strings = useStrings(accountStrings);
  const dispatch = useAppDispatch();
  const [saveProfile] = useSaveProfileMutation();
  const form = useZodForm(profileSchema, { displayName, city, roles });
  const { control, formState } = form;
  const cityField = useField({ control, name: "city" });
  const allowLeaving = useLeaveGuard(formState.isDirty);
  const save = form.submit(async (profile) => {
    dispatch(userUpdated(await saveProfile(profile).unwrap()));
    toast(strings.saved);
    allowLeaving();
    goBack();
  });
  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label={strings.name}
        hint={strings.nameHint}
        autoComplete="name"
      />
      <CityPicker
        label={strings.city}
        anyLabel={strings.noCity}
        value={cityField.value as string}
        error={cityField.error}
        onChange={(code) => cityField.onChange(code ?? "")}
      />
      <RolesField control={control} />
      <FormError form={form} />
      <Button label={strings.save} loading={formState.isSubmitting} onPress={save} />
    </>
  );
}

export function ProfileScreen(): ReactElement {
  const user = useUser();
  return (
    <Screen title={useStrings(accountStrings).profile}>
      <SignedInOnly>{user && <ProfileForm user={user} />}</SignedInOnly>
    </Screen>
  );
}
