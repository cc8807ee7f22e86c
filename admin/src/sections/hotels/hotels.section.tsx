import { TIER_NAMES } from "@hotel-invest/common";
import type { StoredHotel } from "@hotel-invest/common/market";
import HotelOutlined from "@mui/icons-material/HotelOutlined";
import { Typography } from "@mui/material";
import type { ReactElement } from "react";
import { AutocompleteInput, DataTable, List, SearchInput } from "react-admin";
import { useWording } from "../../language.ts";
import { useCityChoices } from "../../parts/use-cities.ts";
import type { ConsoleSection } from "../../section.ts";

const words = {
  search: { en: "Name, address or ID", zh: "名称、地址或 ID" },
  open: { en: "Open", zh: "营业" },
  pipeline: { en: "Planned", zh: "筹建" },
  closed: { en: "Closed", zh: "停业" },
};

function HotelList(): ReactElement {
  const say = useWording();
  const cities = useCityChoices();
  const filters = [
    <SearchInput key="q" source="q" placeholder={say(words.search)} alwaysOn />,
    <AutocompleteInput
      key="city"
      source="cityCode"
      choices={cities}
      sx={{ minWidth: 200 }}
      alwaysOn
    />,
  ];
  return (
    <List filters={filters}>
      <DataTable rowClick={false}>
        <DataTable.Col<StoredHotel> source="id" render={({ id }) => `#${id}`} />
        <DataTable.Col<StoredHotel>
          source="name"
          render={({ name, address }) => (
            <>
              {name}
              <Typography variant="caption" component="div" color="text.secondary">
                {address}
              </Typography>
            </>
          )}
        />
        <DataTable.Col<StoredHotel>
          source="cityCode"
          render={({ cityCode }) => cities.find(({ id }) => id === cityCode)?.name}
        />
        <DataTable.Col source="brand" />
        <DataTable.Col<StoredHotel>
          source="tier"
          render={({ tier }) => tier && say(TIER_NAMES[tier])}
        />
        <DataTable.NumberCol source="rooms" />
        <DataTable.Col<StoredHotel> source="status" render={({ status }) => say(words[status])} />
        <DataTable.Col<StoredHotel>
          source="sourceIds"
          render={({ sourceIds }) =>
            sourceIds.map(({ source, id }) => `${id} (${source})`).join(", ")
          }
        />
      </DataTable>
    </List>
  );
}

export const hotelsSection: ConsoleSection = {
  order: 34,
  resources: [{ name: "hotels", icon: HotelOutlined, list: HotelList }],
  strings: {
    resources: {
      hotels: {
        name: { en: "Hotels", zh: "酒店名录" },
        empty: { en: "No hotels yet. Import a file of them.", zh: "还没有酒店，请先导入酒店表。" },
        fields: {
          id: { en: "Number", zh: "序号" },
          name: { en: "Name", zh: "名称" },
          cityCode: { en: "City", zh: "城市" },
          brand: { en: "Brand", zh: "品牌" },
          tier: { en: "Tier", zh: "档次" },
          rooms: { en: "Rooms", zh: "房间数" },
          status: { en: "Status", zh: "状态" },
          sourceIds: { en: "IDs in imported files", zh: "各来源的 ID" },
        },
      },
    },
  },
};
