import { signInCodeSchema, type CodeRequest, type Session } from "@hotel-invest/common/accounts";
import { useEffect, useEffectEvent, useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import {
  Button,
  FormError,
  Text,
  TextField,
  toast,
  useErrorMessage,
  useZodForm,
} from "@/components/ui";
import { useStrings } from "@/i18n";
import { useVerifyCodeMutation } from "./sign-in.api";
import { signInStrings } from "./sign-in.strings";

const codeSchema = z.object({ code: signInCodeSchema });

export interface SentCode {
  request: CodeRequest;
  /** When another may be asked for. */
  resendAt: number;
}

interface CodeStepProps {
  sent: SentCode;
  hint?: string;
  onResend(): Promise<void>;
  onChangeAddress(): void;
  onSession(session: Session): void;
}

function ResendButton({ sent, onResend }: Pick<CodeStepProps, "sent" | "onResend">): ReactElement {
  const strings = useStrings(signInStrings);
  const describe = useErrorMessage();
  const [now, setNow] = useState(Date.now);
  const seconds = Math.ceil((sent.resendAt - now) / 1000);
  useEffect(() => {
    if (seconds <= 0) return;
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, [seconds]);
  return (
    <Button
      variant="ghost"
      label={seconds > 0 ? strings.resendIn(seconds) : strings.resend}
      disabled={seconds > 0}
      onPress={async () => toast(await onResend().then(() => strings.resent, describe))}
    />
  );
}

export function CodeStep({
  sent,
  hint,
  onResend,
  onChangeAddress,
  onSession,
}: CodeStepProps): ReactElement {
  const strings = useStrings(signInStrings);
  const [verify] = useVerifyCodeMutation();
  const form = useZodForm(codeSchema, { code: "" });
  const { isSubmitting } = form.formState;
  const submit = form.submit(async ({ code }) =>
    onSession(await verify({ ...sent.request, code }).unwrap()),
  );

  // A whole code is checked without a tap, whether typed, pasted or filled in from a text message.
  const { data: wholeCode } = signInCodeSchema.safeParse(
    useWatch({ control: form.control, name: "code" }),
  );
  const check = useEffectEvent(submit);
  useEffect(() => {
    if (wholeCode) void check();
  }, [wholeCode]);

  return (
    <>
      <View className="gap-1 py-2">
        <Text variant="title">{strings.codeTitle}</Text>
        <Text tone="muted">{strings.sentTo(sent.request.email ?? sent.request.phone ?? "")}</Text>
      </View>
      <TextField
        control={form.control}
        name="code"
        testID="sign-in-code"
        label={strings.code}
        hint={hint}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormError form={form} />
      <Button label={strings.title} loading={isSubmitting} onPress={submit} />
      <View>
        <ResendButton key={sent.resendAt} sent={sent} onResend={onResend} />
        <Button label={strings.changeAddress} variant="ghost" onPress={onChangeAddress} />
      </View>
    </>
  );
}
