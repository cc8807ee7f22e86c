import { formatNumber, monthAt, parseMonth } from "@hotel-invest/common";
import {
  type CityCoverage,
  COVERED_CITY_HOTELS,
  MARKET_TABLE_NAMES,
  type MarketTable,
} from "@hotel-invest/common/market";
import MapOutlined from "@mui/icons-material/MapOutlined";
import { Chip, Typography } from "@mui/material";
import type { ReactElement, ReactNode } from "react";
import { DataTable, List, SearchInput, useListContext } from "react-admin";
import { useWording } from "../../language.ts";
import type { ConsoleSection } from "../../section.ts";
import { BacktestSummary, OccupancyError, PriceError, useBacktest } from "./backtest.tsx";
import { CompleteSwitch } from "./CompleteSwitch.tsx";

/** For how many months each table's data counts as fresh. Yearly figures come out late. */
const FRESH_MONTHS = {
  hotels: 3,
  hotel_months: 3,
  guests: 18,
  costs: 3,
  population: 18,
  places: 18,
  companies: 18,
} satisfies Partial<Record<MarketTable, number>>;
const TABLES = Object.keys(FRESH_MONTHS) as (keyof typeof FRESH_MONTHS)[];

const words = {
  covered: { en: "Covered", zh: "已覆盖" },
  notCovered: { en: "Not covered", zh: "未覆盖" },
  old: { en: "old", zh: "过旧" },
};

function Headline(): ReactElement {
  const say = useWording();
  const { data = [] } = useListContext<CityCoverage>();
  const covered = data.filter((city) => city.covered).length;
  const hotels = formatNumber(data.reduce((sum, { openHotels }) => sum + openHotels, 0));
  return (
    <Typography variant="body2" sx={{ p: 2 }}>
      {say({
        en: `Covered: ${covered} of ${data.length} cities, which takes ${COVERED_CITY_HOTELS} open hotels each. Open hotels: ${hotels}. Each table’s column shows its latest month. Mark a list complete only if you have imported every hotel of the city: until then, reports never count few rivals as a strength.`,
        zh: `${data.length} 个城市中已覆盖 ${covered} 个（需 ${COVERED_CITY_HOTELS} 家在营酒店），在营酒店共 ${hotels} 家。各数据列为该类数据的最新月份。导入了某城市的全部酒店后再标记“名录完整”；在此之前，报告不会把竞品少算作优势。`,
      })}
    </Typography>
  );
}

function CoverageList(): ReactElement {
  const say = useWording();
  const backtest = useBacktest();
  const scores = new Map(backtest.data?.cities.map((city) => [city.cityCode, city]));
  function freshness(month: string | undefined, freshMonths: number): ReactNode {
    if (!month || monthAt(new Date()) - parseMonth(month) <= freshMonths) return month ?? "–";
    return (
      <Chip size="small" color="warning" variant="outlined" label={`${month} ${say(words.old)}`} />
    );
  }
  return (
    <List filters={[<SearchInput key="q" source="q" alwaysOn />]} pagination={false}>
      <Headline />
      <BacktestSummary backtest={backtest} />
      <DataTable
        rowClick={false}
        sx={{
          contain: "inline-size",
          overflowX: "auto",
          "& td": { whiteSpace: "nowrap" },
          "& th": { whiteSpace: "normal" },
          "& td, & th": { px: 0.75 },
        }}
      >
        <DataTable.Col<CityCoverage>
          source="name"
          render={({ name, nameEn }) => say({ en: nameEn, zh: name })}
        />
        <DataTable.Col<CityCoverage>
          source="covered"
          render={({ covered }) => (
            <Chip
              size="small"
              color={covered ? "primary" : "default"}
              label={say(covered ? words.covered : words.notCovered)}
            />
          )}
        />
        <DataTable.NumberCol source="openHotels" />
        <DataTable.Col<CityCoverage>
          source="hotelsComplete"
          render={(city) => <CompleteSwitch city={city} />}
        />
        <DataTable.Col<CityCoverage>
          source="priceError"
          render={({ id }) => <PriceError scores={scores.get(id)} />}
        />
        {backtest.data?.overall.occupancy && (
          <DataTable.Col<CityCoverage>
            source="occupancyError"
            render={({ id }) => <OccupancyError scores={scores.get(id)} />}
          />
        )}
        {TABLES.map((table) => (
          <DataTable.Col<CityCoverage>
            key={table}
            source={table}
            render={({ latest }) => freshness(latest[table], FRESH_MONTHS[table])}
          />
        ))}
      </DataTable>
    </List>
  );
}

export const coverageSection: ConsoleSection = {
  order: 35,
  resources: [{ name: "coverage", icon: MapOutlined, list: CoverageList }],
  strings: {
    resources: {
      coverage: {
        name: { en: "Coverage", zh: "数据覆盖" },
        fields: {
          name: { en: "City", zh: "城市" },
          covered: { en: "Reports", zh: "选址报告" },
          openHotels: { en: "Open hotels", zh: "在营酒店" },
          hotelsComplete: { en: "List complete", zh: "名录完整" },
          priceError: { en: "Price forecast error", zh: "价格预测误差" },
          occupancyError: { en: "Occupancy error", zh: "出租率误差" },
          ...MARKET_TABLE_NAMES,
        },
      },
    },
  },
};
