import {
  type Collection,
  CONFIDENTIAL_TABLES,
  MARKET_TABLE_NAMES,
} from "@hotel-invest/common/market";
import FactCheckOutlined from "@mui/icons-material/FactCheckOutlined";
import { Button, Chip, Stack, Typography } from "@mui/material";
import { type ReactElement, useState } from "react";
import { DataTable, List, SearchInput, useListContext, useRouterProvider } from "react-admin";
import { useWording } from "../../language.ts";
import type { ConsoleSection } from "../../section.ts";
import { CollectionPage } from "./CollectionPage.tsx";
import { type Action, ConfirmAction } from "./ConfirmAction.tsx";
import { periodsText, words } from "./publishing.strings.ts";

/** A chain's one file may be held in hundreds of cities. */
function Headline(): ReactElement {
  const say = useWording();
  const { data = [], filterValues } = useListContext<Collection>();
  const [action, setAction] = useState<Action>();
  return (
    <Stack direction="row" sx={{ p: 2, gap: 2, alignItems: "center", flexWrap: "wrap" }}>
      <Typography variant="body2" sx={{ flex: "1 1 280px" }}>
        {say(words.intro)}
      </Typography>
      {CONFIDENTIAL_TABLES.map((table) => {
        const waiting = data.filter((one) => one.table === table && one.held.length > 0);
        if (waiting.length < 2 || filterValues.q) return null;
        const { en, zh } = MARKET_TABLE_NAMES[table];
        const who = say({
          en: `${en} in ${waiting.length} cities`,
          zh: `${waiting.length} 个城市的${zh}`,
        });
        const when = say(periodsText([...new Set(waiting.flatMap(({ held }) => held))]));
        return (
          <Button
            key={table}
            variant="outlined"
            onClick={() => setAction({ kind: "publish", body: { table }, when, who })}
          >
            {`${say(words.publish)} · ${who}`}
          </Button>
        );
      })}
      {action && <ConfirmAction action={action} onClose={() => setAction(undefined)} />}
    </Stack>
  );
}

function CollectionList(): ReactElement {
  const say = useWording();
  return (
    <List filters={[<SearchInput key="q" source="q" alwaysOn />]} pagination={false}>
      <Headline />
      <DataTable rowClick={(id) => `/publishing/${id}`}>
        <DataTable.Col<Collection> source="cityName" render={({ cityName }) => say(cityName)} />
        <DataTable.Col<Collection>
          source="table"
          render={({ table }) => say(MARKET_TABLE_NAMES[table])}
        />
        <DataTable.Col<Collection>
          source="held"
          render={({ held }) =>
            held.length > 0 ? (
              <Chip size="small" color="primary" label={say(periodsText(held))} />
            ) : (
              "–"
            )
          }
        />
        <DataTable.Col<Collection>
          source="latestPublished"
          render={({ latestPublished }) => latestPublished ?? "–"}
        />
        <DataTable.NumberCol source="hotels" />
      </DataTable>
    </List>
  );
}

function Publishing(): ReactElement {
  const { Route, Routes } = useRouterProvider();
  return (
    <Routes>
      <Route path=":cityCode/:table" element={<CollectionPage />} />
      <Route path="*" element={<CollectionList />} />
    </Routes>
  );
}

export const publishingSection: ConsoleSection = {
  order: 31,
  resources: [{ name: "publishing", icon: FactCheckOutlined, list: Publishing }],
  strings: {
    resources: {
      publishing: {
        name: words.name,
        empty: {
          en: "No hotel has reported yet. Import their results, guests or costs first.",
          zh: "还没有酒店上报数据。请先导入经营、客源或成本数据。",
        },
        fields: {
          cityName: { en: "City", zh: "城市" },
          table: { en: "Data", zh: "数据类型" },
          held: { en: "To publish", zh: "待发布" },
          latestPublished: { en: "Latest published", zh: "最近发布" },
          hotels: { en: "Hotels in the latest period", zh: "最近一期上报酒店" },
        },
      },
    },
  },
};
