import { router, useNavigation, type Href } from "expo-router";
import { useEffect, type ReactElement, type ReactNode } from "react";
import {
  ListGroup,
  QueryView,
  Screen,
  Section,
  SkeletonRows,
  Text,
  type Query,
} from "@/components/ui";
import { EventNotices } from "@/features/events/EventNotices";
import { EventCard, isToBeHeld } from "@/features/events/EventCard";
import { useEventsInfiniteQuery, useNoticesQuery } from "@/features/events/events.api";
import { ListingCard } from "@/features/listings/ListingCard";
import { useLatestListingsQuery } from "@/features/listings/listings.api";
import { ArticleRow } from "@/features/news/ArticleRow";
import { useArticlesInfiniteQuery } from "@/features/news/news.api";
import { LegalLinks } from "@/features/privacy/LegalLinks";
import { useStrings } from "@/i18n";
import { useSignedIn } from "@/redux/hooks";
import { ROUTES } from "@/services/routes";
import { EvaluateTile } from "./EvaluateTile";
import { homeStrings } from "./home.strings";
import { ToolTiles } from "./ToolTiles";

const PREVIEW_COUNT = 3;

interface PreviewProps<Data> {
  title: string;
  path: Href;
  query: Query<Data>;
  empty: string;
  /** Something falsy if there is nothing to show. */
  children(data: Data): ReactNode;
}

function Preview<Data>({ title, path, query, empty, children }: PreviewProps<Data>): ReactElement {
  const { seeAll } = useStrings(homeStrings);
  return (
    <Section title={title} action={{ label: seeAll, onPress: () => router.navigate(path) }}>
      <QueryView query={query} skeleton={<SkeletonRows rows={2} />}>
        {(data) => children(data) || <Text tone="muted">{empty}</Text>}
      </QueryView>
    </Section>
  );
}

export function HomeScreen(): ReactElement {
  const strings = useStrings(homeStrings);
  const listings = useLatestListingsQuery(PREVIEW_COUNT);
  const events = useEventsInfiniteQuery("upcoming");
  const news = useArticlesInfiniteQuery(undefined);
  const notices = useNoticesQuery(undefined, { skip: !useSignedIn() });
  const navigation = useNavigation();
  const refresh = (): Promise<unknown> =>
    Promise.all(
      [listings, events, news, notices].map(
        (query) => query.isUninitialized || query.isFetching || query.refetch(),
      ),
    );
  useEffect(() => navigation.addListener("focus", refresh));
  return (
    <Screen tab title={strings.title} onRefresh={refresh}>
      <EventNotices />
      <EvaluateTile />
      <ToolTiles />
      <Preview
        title={strings.latestListings}
        path={ROUTES.listings}
        query={listings}
        empty={strings.noListings}
      >
        {(items) =>
          items.length > 0 &&
          items.map((listing) => <ListingCard key={listing.id} listing={listing} />)
        }
      </Preview>
      <Preview
        title={strings.nextEvent}
        path={ROUTES.events}
        query={events}
        empty={strings.noEvent}
      >
        {({ pages }) => {
          const next = pages[0].items.find(isToBeHeld);
          return next && <EventCard event={next} />;
        }}
      </Preview>
      <Preview title={strings.news} path={ROUTES.news} query={news} empty={strings.noNews}>
        {({ pages: [{ items }] }) =>
          items.length > 0 && (
            <ListGroup>
              {items.slice(0, PREVIEW_COUNT).map((article) => (
                <ArticleRow key={article.id} article={article} />
              ))}
            </ListGroup>
          )
        }
      </Preview>
      <LegalLinks />
    </Screen>
  );
}
