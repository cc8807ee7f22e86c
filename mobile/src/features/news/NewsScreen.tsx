import type { ReactElement } from "react";
import { EmptyState, PagedList, Screen } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ArticleRow } from "./ArticleRow";
import { useArticlesInfiniteQuery } from "./news.api";
import { newsStrings } from "./news.strings";

export function NewsScreen(): ReactElement {
  const strings = useStrings(newsStrings);
  return (
    <Screen title={strings.title} scroll={false}>
      <PagedList
        variant="rows"
        query={useArticlesInfiniteQuery(undefined)}
        keyOf={({ id }) => id}
        renderItem={(article) => <ArticleRow article={article} />}
        empty={
          <EmptyState icon="newspaper-outline" title={strings.empty} message={strings.emptyHint} />
        }
      />
    </Screen>
  );
}
