import { useState, type ReactElement } from "react";
import { EmptyState, PagedList, Screen, Segmented } from "@/components/ui";
import { useStrings } from "@/i18n";
import { EventNotices } from "./EventNotices";
import { EventCard } from "./EventCard";
import { useEventsInfiniteQuery } from "./events.api";
import { eventStrings } from "./events.strings";

const PERIODS = ["upcoming", "past"] as const;

export function EventsScreen(): ReactElement {
  const strings = useStrings(eventStrings);
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>("upcoming");
  const options = PERIODS.map((value) => ({ value, label: strings.periods[value] }));
  return (
    <Screen title={strings.title} scroll={false}>
      <PagedList
        query={useEventsInfiniteQuery(period)}
        keyOf={({ id }) => id}
        renderItem={(event) => <EventCard event={event} />}
        header={
          <>
            <Segmented
              label={strings.title}
              options={options}
              value={period}
              onChange={setPeriod}
            />
            <EventNotices />
          </>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={strings.empty[period]}
            message={strings.emptyHint}
          />
        }
      />
    </Screen>
  );
}
