import type { Passkey } from "@hotel-invest/common/accounts";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import {
  Button,
  confirm,
  IconButton,
  ListGroup,
  ListRow,
  QueryView,
  Section,
  SkeletonRows,
  toast,
  useErrorMessage,
} from "@/components/ui";
import { enrolPasskey } from "@/features/sign-in/passkeys";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { usePasskeysQuery, useRemovePasskeyMutation } from "./account.api";
import { accountStrings } from "./account.strings";

export function PasskeySettings(): ReactElement {
  const strings = useStrings(accountStrings);
  const language = useLanguage();
  const describe = useErrorMessage();
  const passkeys = usePasskeysQuery(undefined);
  const [removePasskey] = useRemovePasskeyMutation();

  async function add(): Promise<void> {
    const device = Platform.select({ ios: "iPhone", android: "Android", default: strings.browser });
    const outcome = (added: Passkey | null): string =>
      added ? strings.passkeyAdded : strings.passkeyNotAdded;
    toast(await enrolPasskey(device).then(outcome, describe));
    await passkeys.refetch();
  }

  async function remove({ id }: Passkey): Promise<void> {
    const question = { title: strings.removePasskey, message: strings.removePasskeyHint };
    if (!(await confirm({ ...question, confirmLabel: strings.remove, destructive: true }))) return;
    const { error } = await removePasskey(id);
    if (error) toast(describe(error));
    else await passkeys.refetch();
  }

  const rowOf = (passkey: Passkey): ReactElement => (
    <ListRow
      key={passkey.id}
      icon="key-outline"
      title={passkey.name || strings.passkeyName}
      subtitle={strings.added(formatDate(passkey.createdAt, language))}
      trailing={
        <IconButton
          icon="trash-outline"
          label={strings.remove}
          className="-mr-2"
          onPress={() => remove(passkey)}
        />
      }
    />
  );
  return (
    <Section title={strings.passkeys} hint={strings.passkeysHint}>
      <QueryView query={passkeys} skeleton={<SkeletonRows rows={1} />}>
        {({ items }) => items.length > 0 && <ListGroup>{items.map(rowOf)}</ListGroup>}
      </QueryView>
      <Button
        label={strings.addPasskey}
        icon="finger-print-outline"
        variant="outline"
        onPress={add}
      />
    </Section>
  );
}
