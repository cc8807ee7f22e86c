import { articleInputSchema } from "@hotel-invest/common/news";
import ArticleOutlined from "@mui/icons-material/ArticleOutlined";
import type { ReactElement } from "react";
import { BooleanField, DataTable, List, TextInput } from "react-admin";
import { TimeField } from "../../parts/TimeField.tsx";
import { TimeInput } from "../../parts/TimeInput.tsx";
import { formPages, RecordForm } from "../../parts/RecordForm.tsx";
import type { ConsoleSection } from "../../section.ts";

const ArticleList = (): ReactElement => (
  <List>
    <DataTable>
      <DataTable.Col source="title" />
      <DataTable.Col source="publishedAt" field={TimeField} />
      <DataTable.Col source="sample" field={BooleanField} />
    </DataTable>
  </List>
);

const ArticleForm = (): ReactElement => (
  <RecordForm schema={articleInputSchema}>
    <TextInput source="title" />
    <TextInput source="body" multiline minRows={12} helperText="resources.articles.bodyNote" />
    <TimeInput source="publishedAt" helperText="resources.articles.timeNote" />
  </RecordForm>
);

export const articlesSection: ConsoleSection = {
  order: 70,
  resources: [
    {
      name: "articles",
      icon: ArticleOutlined,
      list: ArticleList,
      ...formPages(<ArticleForm />),
    },
  ],
  strings: {
    resources: {
      articles: {
        name: { en: "Article |||| Articles", zh: "资讯" },
        bodyNote: { en: "Plain text. Each line is a paragraph.", zh: "纯文本，每行为一段。" },
        timeNote: {
          en: "Time in China. Readers see the article from then on; leave it blank for now.",
          zh: "北京时间。读者从该时间起可见，留空则立即发布。",
        },
        fields: {
          title: { en: "Title", zh: "标题" },
          body: { en: "Text", zh: "正文" },
          publishedAt: { en: "Published", zh: "发布时间" },
          sample: { en: "Sample", zh: "示例" },
        },
      },
    },
  },
};
