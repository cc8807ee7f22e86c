import type { Listing } from "@hotel-invest/common/listings";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { Button, EmptyState, QueryView, Screen } from "@/components/ui";
import { ReportButton } from "@/features/abuse/ReportButton";
import { useOpenChat } from "@/features/chat/useOpenChat";
import { FavouriteButton } from "@/features/favourites/FavouriteButton";
import { useLanguage, useStrings } from "@/i18n";
import { useUser } from "@/redux/hooks";
import { failureOf } from "@/services/failure";
import { ROUTES } from "@/services/routes";
import { ListingDetails } from "./ListingDetails";
import { useListingQuery } from "./listings.api";
import { listingStrings } from "./listings.strings";
import { StatusNotice } from "./StatusNotice";

function MainAction({ listing, own }: { listing: Listing; own: boolean }): ReactElement {
  const strings = useStrings(listingStrings);
  const { openChat, opening } = useOpenChat();
  return own ? (
    <Button
      label={strings.edit}
      icon="create-outline"
      disabled={listing.status === "closed"}
      onPress={() => router.push({ pathname: ROUTES.publish, params: { id: listing.id } })}
    />
  ) : (
    <Button
      label={strings.contact}
      icon="chatbubble-outline"
      loading={opening}
      onPress={() => openChat({ subjectType: "listing", subjectId: listing.id })}
    />
  );
}

export function ListingScreen(): ReactElement {
  const strings = useStrings(listingStrings);
  const language = useLanguage();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useListingQuery(id);
  const failure = query.isError ? failureOf(query.error, language) : undefined;
  const gone = failure?.status === 404;
  // Signing in refetches the listing, and the buttons that asked for it must stay mounted.
  const listing = gone ? undefined : query.data;
  const own = useUser()?.id === listing?.ownerId;
  const actions = listing && !own && (
    <>
      <FavouriteButton targetType="listing" targetId={id} />
      <ReportButton
        targetType="listing"
        targetId={id}
        title={strings.reportTitle}
        hint={strings.reportHint}
      />
    </>
  );
  return (
    <Screen
      title={strings.listing}
      actions={actions}
      footer={listing && <MainAction listing={listing} own={own} />}
      onRefresh={query.refetch}
    >
      {gone ? (
        <EmptyState
          icon="business-outline"
          title={failure.code === "in_review" ? failure.message : strings.gone}
          action={{ label: strings.seeOthers, onPress: () => router.navigate(ROUTES.listings) }}
        />
      ) : (
        <QueryView query={query}>
          {(loaded) => (
            <>
              {own && <StatusNotice listing={loaded} />}
              <ListingDetails listing={loaded} />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
