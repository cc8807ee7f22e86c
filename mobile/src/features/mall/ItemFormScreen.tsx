import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { QueryView, Screen, SignedInOnly, useFormStart } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ItemForm } from "./ItemForm";
import { useMallItemQuery } from "./mall.api";
import { shopStrings } from "./shop.strings";

function EditItem({ id }: { id: string }): ReactElement {
  const query = useFormStart(useMallItemQuery(id));
  return <QueryView query={query}>{(item) => <ItemForm item={item} />}</QueryView>;
}

export function ItemFormScreen(): ReactElement {
  const strings = useStrings(shopStrings);
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <Screen title={id ? strings.editItem : strings.publish}>
      <SignedInOnly message={strings.signIn}>
        {id ? <EditItem id={id} /> : <ItemForm />}
      </SignedInOnly>
    </Screen>
  );
}
