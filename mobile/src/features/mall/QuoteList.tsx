import { formatNumber } from "@hotel-invest/common";
import type { Quote, QuoteQuery } from "@hotel-invest/common/mall";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import {
  ActionRow,
  Badge,
  Card,
  Divider,
  EmptyState,
  PagedList,
  Text,
  useConfirmedAction,
  type Tone,
} from "@/components/ui";
import { formatDate, useLanguage, useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useCloseQuoteMutation, useQuotesInfiniteQuery } from "./mall.api";
import { shopStrings } from "./shop.strings";

type Side = Pick<QuoteQuery, "side">;

const TONES: Record<Quote["status"], Tone> = {
  sent: "warning",
  answered: "primary",
  closed: "muted",
};

function QuoteCard({ quote, side }: Side & { quote: Quote }): ReactElement {
  const strings = useStrings(shopStrings);
  const confirmed = useConfirmedAction();
  const [closeQuote] = useCloseQuoteMutation();
  const facts = [
    side === "received" && quote.userName,
    quote.quantity && strings.quantity(formatNumber(quote.quantity)),
    formatDate(quote.createdAt, useLanguage()),
  ];
  const actions = [
    quote.status !== "closed" && confirmed(strings.close, () => closeQuote(quote.id)),
    { label: strings.openChat, onPress: () => router.push(ROUTES.chat(quote.conversationId)) },
  ];
  return (
    <Card flush>
      <View className="gap-1 p-4">
        <View className="flex-row items-start gap-2">
          <Text className="flex-1 font-semibold">{quote.itemTitle}</Text>
          <Badge label={strings.quoteStatuses[quote.status]} tone={TONES[quote.status]} />
        </View>
        <Text variant="caption">{facts.filter(Boolean).join(" · ")}</Text>
        <Text numberOfLines={4}>{quote.note}</Text>
      </View>
      <Divider />
      <ActionRow actions={actions} />
    </Card>
  );
}

export function QuoteList({ side }: Side): ReactElement {
  const strings = useStrings(shopStrings);
  return (
    <PagedList
      query={useQuotesInfiniteQuery(side)}
      keyOf={({ id }) => id}
      renderItem={(quote) => <QuoteCard quote={quote} side={side} />}
      empty={
        <EmptyState
          icon="pricetag-outline"
          title={strings.noQuotes}
          message={strings.noQuotesHint[side]}
        />
      }
    />
  );
}
