import type { Channel, CodeRequest, Session } from "@hotel-invest/common/accounts";
import { useEffect, useState, type ReactElement } from "react";
import { Button, Notice, Screen, useErrorMessage } from "@/components/ui";
import { useStrings } from "@/i18n";
import { useGate } from "@/redux/gates";
import { useAppDispatch, useSignedIn } from "@/redux/hooks";
import { useServiceInfoQuery } from "@/redux/service.api";
import { signedIn } from "@/redux/session.slice";
import { goBack } from "@/services/navigation";
import { AddressStep } from "./AddressStep";
import { CodeStep, type SentCode } from "./CodeStep";
import { signInWithPasskey, usePasskeysOffered } from "./passkeys";
import { useRequestCodeMutation } from "./sign-in.api";
import { signInStrings } from "./sign-in.strings";

const CHANNELS: Channel[] = ["phone", "email"];

function PasskeyButton({ onSession }: { onSession(session: Session): void }): ReactElement | null {
  const strings = useStrings(signInStrings);
  const describe = useErrorMessage();
  const [fault, setFault] = useState<string>();
  async function signIn(): Promise<void> {
    try {
      const session = await signInWithPasskey();
      if (session) onSession(session);
      else setFault(strings.passkeyUnused);
    } catch (error) {
      setFault(describe(error));
    }
  }
  if (!usePasskeysOffered()) return null;
  return (
    <>
      <Button
        label={strings.usePasskey}
        icon="finger-print-outline"
        variant="outline"
        onPress={signIn}
      />
      {fault && <Notice tone="destructive" message={fault} />}
    </>
  );
}

export function SignInScreen(): ReactElement {
  useGate("/sign-in");
  const strings = useStrings(signInStrings);
  const describe = useErrorMessage();
  const dispatch = useAppDispatch();
  const { data: service, error, refetch } = useServiceInfoQuery(undefined);
  const [requestCode] = useRequestCodeMutation();
  const [sent, setSent] = useState<SentCode>();
  const channels = CHANNELS.filter((channel) => service?.signIn[channel] !== false);

  const done = useSignedIn();
  useEffect(() => {
    if (done) goBack();
  }, [done]);

  const start = (session: Session): void => void dispatch(signedIn(session));
  async function send(request: CodeRequest): Promise<void> {
    const { resendAfterSeconds } = await requestCode(request).unwrap();
    setSent({ request, resendAt: Date.now() + resendAfterSeconds * 1000 });
  }

  return (
    <Screen title={strings.title}>
      {error && (
        <Notice
          tone="destructive"
          message={describe(error)}
          action={{ label: strings.retry, onPress: () => refetch() }}
        />
      )}
      {sent ? (
        <CodeStep
          sent={sent}
          hint={service?.mode === "demo" ? strings.demoHint : undefined}
          onResend={() => send(sent.request)}
          onChangeAddress={() => setSent(undefined)}
          onSession={start}
        />
      ) : (
        <>
          {channels.length > 0 ? (
            <AddressStep channels={channels} onSend={send} />
          ) : (
            <Notice tone="warning" message={strings.noChannel} />
          )}
          <PasskeyButton onSession={start} />
        </>
      )}
    </Screen>
  );
}
