import type { SalonEvent } from "@hotel-invest/common/events";
import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { ListGroup, ListRow, QueryView, Screen, Section, Text } from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { EventBadges } from "./EventCard";
import { useEventQuery } from "./events.api";
import { eventStrings } from "./events.strings";
import { SeatActions } from "./SeatActions";

function EventFacts({ event }: { event: SalonEvent }): ReactElement {
  const strings = useStrings(eventStrings);
  const language = useLanguage();
  return (
    <>
      <Text variant="title" role="heading">
        {event.title}
      </Text>
      <EventBadges event={event} />
      <ListGroup>
        <ListRow
          icon="time-outline"
          title={formatDate(event.startsAt, language, "dateTime")}
          subtitle={strings.time}
        />
        <ListRow icon="location-outline" title={event.cityName[language]} subtitle={event.venue} />
        <ListRow
          icon="people-outline"
          title={strings.seats(event.registeredCount, event.capacity)}
        />
      </ListGroup>
      {event.description ? (
        <Section title={strings.about}>
          <Text selectable>{event.description}</Text>
        </Section>
      ) : null}
    </>
  );
}

export function EventScreen(): ReactElement {
  const query = useEventQuery(useLocalSearchParams<{ id: string }>().id, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <Screen
      title={useStrings(eventStrings).event}
      onRefresh={query.refetch}
      footer={query.currentData && <SeatActions event={query.currentData} />}
    >
      <QueryView query={query}>{(event) => <EventFacts event={event} />}</QueryView>
    </Screen>
  );
}
