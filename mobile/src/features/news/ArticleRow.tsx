import type { ArticleSummary } from "@hotel-invest/common/news";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SampleBadge, Text, Touchable } from "@/components/ui";
import { formatDate, useLanguage } from "@/i18n";
import { ROUTES } from "@/services/routes";

export function Dateline({
  article,
}: {
  article: Pick<ArticleSummary, "publishedAt" | "sample">;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="caption">{formatDate(article.publishedAt, useLanguage())}</Text>
      {article.sample && <SampleBadge />}
    </View>
  );
}

export function ArticleRow({ article }: { article: ArticleSummary }): ReactElement {
  return (
    <Touchable
      className="gap-1.5 px-4 py-3"
      onPress={() => router.push(ROUTES.article(article.id))}
    >
      <Text className="font-semibold" numberOfLines={2}>
        {article.title}
      </Text>
      <Text variant="caption" numberOfLines={2}>
        {article.excerpt.replace(/\s+/g, " ")}
      </Text>
      <Dateline article={article} />
    </Touchable>
  );
}
