import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { QueryView, Screen, Text } from "@/components/ui";
import { useStrings } from "@/i18n";
import { Dateline } from "./ArticleRow";
import { useArticleQuery } from "./news.api";
import { newsStrings } from "./news.strings";

export function ArticleScreen(): ReactElement {
  const query = useArticleQuery(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={useStrings(newsStrings).title} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(article) => (
          <>
            <Text variant="title" role="heading">
              {article.title}
            </Text>
            <Dateline article={article} />
            {article.body.split(/\s*\n\s*/).map((paragraph, index) => (
              <Text key={index} selectable className="leading-[28px]">
                {paragraph}
              </Text>
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
