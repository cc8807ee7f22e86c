import { router, useNavigation, type Href } from "expo-router";
import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from "react";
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
import { PREVIEW_COUNT } from "./previews";
import { ToolTiles } from "./ToolTiles";

const Parts = createContext(new Set<() => unknown>());

/** Has a part's query fetched again when Home is pulled down or returned to. */
function useRefreshed<Result extends Query<unknown> & { isUninitialized: boolean }>(
  query: Result,
): Result {
  const parts = use(Parts);
  useEffect(() => {
    const refetch = (): unknown => query.isUninitialized || query.isFetching || query.refetch();
    parts.add(refetch);
    return () => void parts.delete(refetch);
  });
  return query;
}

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

function LatestListings({ children }: PropsWithChildren): ReactElement {
  const strings = useStrings(homeStrings);
  const listings = useRefreshed(useLatestListingsQuery(PREVIEW_COUNT));
  // What is below the first screenful waits, so that a slow phone shows the listings sooner.
  const isPainted = useDeferredValue(!listings.isLoading, false);
  return (
    <>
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
      {isPainted && children}
    </>
  );
}

function NextEvent(): ReactElement {
  const strings = useStrings(homeStrings);
  const events = useRefreshed(useEventsInfiniteQuery("upcoming"));
  return (
    <Preview title={strings.nextEvent} path={ROUTES.events} query={events} empty={strings.noEvent}>
      {({ pages }) => {
        const next = pages[0].items.find(isToBeHeld);
        return next && <EventCard event={next} />;
      }}
    </Preview>
  );
}

function Headlines(): ReactElement {
  const strings = useStrings(homeStrings);
  const news = useRefreshed(useArticlesInfiniteQuery(undefined));
  return (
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
  );
}

function Notices(): ReactElement {
  useRefreshed(useNoticesQuery(undefined, { skip: !useSignedIn() }));
  return <EventNotices />;
}

/** Each part holds its own query, so that a reply redraws that part alone. */
export function HomeScreen(): ReactElement {
  const [parts] = useState(() => new Set<() => unknown>());
  const navigation = useNavigation();
  const refresh = (): Promise<unknown> => Promise.all([...parts].map((refetch) => refetch()));
  useEffect(() => navigation.addListener("focus", refresh));
  return (
    <Parts value={parts}>
      <Screen tab title={useStrings(homeStrings).title} onRefresh={refresh}>
        <Notices />
        <EvaluateTile />
        <ToolTiles />
        <LatestListings>
          <NextEvent />
          <Headlines />
          <LegalLinks />
        </LatestListings>
      </Screen>
    </Parts>
  );
}
