import type { ClientSearch } from "@hotel-invest/common/clients";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListRow, PagedList, Screen, Section, SignedInOnly, Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useClientSearchesInfiniteQuery } from "./clients.api";
import { clientStrings } from "./clients.strings";
import { SearchForm } from "./SearchForm";
import { useSearchText } from "./useSearchText";

function SearchRow(search: ClientSearch): ReactElement {
  const { place, scope, count } = useSearchText(search);
  return (
    <ListRow
      title={place}
      subtitle={`${scope}\n${count}`}
      onPress={() => router.push(ROUTES.clientSearch(search.id))}
    />
  );
}

function Finder(): ReactElement {
  const strings = useStrings(clientStrings);
  return (
    <PagedList
      variant="rows"
      query={useClientSearchesInfiniteQuery(undefined)}
      keyOf={({ id }) => id}
      renderItem={(search) => <SearchRow {...search} />}
      empty={<Text tone="muted">{strings.noneYet}</Text>}
      header={
        <>
          <SearchForm />
          <Section title={strings.earlier} />
        </>
      }
    />
  );
}

export function ClientsScreen(): ReactElement {
  const strings = useStrings(clientStrings);
  return (
    <Screen title={strings.title} scroll={false}>
      <SignedInOnly message={strings.signInReason}>
        <Finder />
      </SignedInOnly>
    </Screen>
  );
}
