import { describeIssue } from "@hotel-invest/common";
import {
  codeRequestFor,
  codeRequestSchema,
  type Channel,
  type CodeRequest,
} from "@hotel-invest/common/accounts";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { z } from "zod";
import { Button, FormError, Segmented, Text, TextField, useZodForm } from "@/components/ui";
import { useStrings } from "@/i18n";
import { signInStrings } from "./sign-in.strings";

/** What was typed decides the channel. The switch picks the label, the keypad and a blank's error. */
function addressSchema(channel: Channel) {
  const address = z.string().transform((typed, context) => {
    const request = typed.trim() === "" ? { [channel]: typed } : codeRequestFor(typed);
    const { data, error } = codeRequestSchema.safeParse(request, { error: describeIssue });
    if (error) context.addIssue(error.issues[0].message);
    return data ?? z.NEVER;
  });
  return z.object({ address });
}

const KEYPADS = {
  phone: { inputMode: "tel", autoComplete: "tel" },
  email: { inputMode: "email", autoComplete: "email" },
} as const;

interface AddressStepProps {
  /** At least one. */
  channels: Channel[];
  onSend(request: CodeRequest): Promise<void>;
}

export function AddressStep({ channels, onSend }: AddressStepProps): ReactElement {
  const strings = useStrings(signInStrings);
  const [chosen, setChosen] = useState<Channel>("phone");
  const channel = channels.includes(chosen) ? chosen : channels[0];
  const form = useZodForm(addressSchema(channel), { address: "" });
  const send = form.submit(({ address }) => onSend(address));
  return (
    <>
      <View className="gap-1 py-2">
        <Text variant="title">{strings.welcome}</Text>
        <Text tone="muted">{strings.intro}</Text>
      </View>
      {channels.length > 1 && (
        <Segmented
          label={strings.method}
          options={channels.map((value) => ({ value, label: strings.channels[value] }))}
          value={channel}
          onChange={setChosen}
        />
      )}
      <TextField
        control={form.control}
        name="address"
        testID="sign-in-address"
        label={strings.addresses[channel]}
        hint={strings.privacy}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={send}
        {...KEYPADS[channel]}
      />
      <FormError form={form} />
      <Button
        label={strings.sendCode}
        testID="sign-in-send"
        loading={form.formState.isSubmitting}
        onPress={send}
      />
    </>
  );
}
