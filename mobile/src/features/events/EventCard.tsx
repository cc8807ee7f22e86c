import {
  EVENT_STATUS_LABELS,
  type EventStatus,
  type SalonEvent,
} from "@hotel-invest/common/events";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Badge, Card, cn, SampleBadge, Text, type Tone } from "@/components/ui";
import { formatDate, useLanguage, useStrings, useWording } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { eventStrings } from "./events.strings";

const TONES: Record<EventStatus, Tone> = {
  upcoming: "primary",
  full: "muted",
  ended: "muted",
  cancelled: "destructive",
};

export const isToBeHeld = ({ status }: SalonEvent): boolean =>
  status === "upcoming" || status === "full";

export function EventBadges({ event }: { event: SalonEvent }): ReactElement {
  const { registered } = useStrings(eventStrings);
  const say = useWording();
  return (
    <View className="flex-row flex-wrap gap-2">
      {event.registered && isToBeHeld(event) ? (
        <Badge label={registered} tone="primary" />
      ) : (
        <Badge label={say(EVENT_STATUS_LABELS[event.status])} tone={TONES[event.status]} />
      )}
      {event.sample && <SampleBadge />}
    </View>
  );
}

export function EventCard({ event }: { event: SalonEvent }): ReactElement {
  const language = useLanguage();
  const tone = isToBeHeld(event) ? "primary" : "muted";
  return (
    <Card className="flex-row items-center" onPress={() => router.push(ROUTES.event(event.id))}>
      <View
        className={cn(
          "min-w-16 items-center rounded-lg p-2",
          isToBeHeld(event) ? "bg-accent" : "bg-muted",
        )}
      >
        <Text variant="caption" tone={tone}>
          {formatDate(event.startsAt, language, "shortMonth")}
        </Text>
        <Text variant="title" tone={tone}>
          {formatDate(event.startsAt, "en", "day").split(" ")[0]}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <Text className="font-semibold" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption">
          {event.cityName[language]} ·{" "}
          {formatDate(event.startsAt, language, isToBeHeld(event) ? "weekdayTime" : "date")}
        </Text>
        <EventBadges event={event} />
      </View>
    </Card>
  );
}
