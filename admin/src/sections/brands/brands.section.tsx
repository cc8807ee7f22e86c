import { TIER_NAMES, TIERS } from "@hotel-invest/common";
import { brandFieldsSchema, type Brand } from "@hotel-invest/common/brands";
import LoyaltyOutlined from "@mui/icons-material/LoyaltyOutlined";
import type { ReactElement } from "react";
import {
  DataTable,
  List,
  NumberInput,
  SearchInput,
  SelectField,
  SelectInput,
  TextInput,
} from "react-admin";
import { useWording } from "../../language.ts";
import { YuanField, YuanInput } from "../../parts/money.tsx";
import { formPages, RecordForm } from "../../parts/RecordForm.tsx";
import type { ConsoleSection } from "../../section.ts";

const ONLY_FOUND = { en: "Found in your hotels: no policy yet", zh: "来自酒店数据，待填写政策" };

function useTierChoices(): { id: string; name: string }[] {
  const say = useWording();
  return TIERS.map((id) => ({ id, name: say(TIER_NAMES[id]) }));
}

function BrandList(): ReactElement {
  const [tiers, say] = [useTierChoices(), useWording()];
  const filters = [
    <SearchInput key="q" source="q" alwaysOn />,
    <SelectInput key="tier" source="tier" choices={tiers} alwaysOn />,
  ];
  return (
    <List filters={filters}>
      <DataTable rowClick="edit">
        <DataTable.NumberCol source="rank" />
        <DataTable.Col source="name" />
        <DataTable.Col source="tier">
          <SelectField source="tier" choices={tiers} />
        </DataTable.Col>
        <DataTable.Col<Brand>
          source="segment"
          render={({ listed, segment }) => (listed ? segment : say(ONLY_FOUND))}
        />
        <DataTable.NumberCol source="storeCount" />
        <DataTable.Col source="franchiseFeeCents" field={YuanField} align="right" />
        <DataTable.Col source="feePerRoomCents" field={YuanField} align="right" />
        <DataTable.NumberCol source="minRooms" />
      </DataTable>
    </List>
  );
}

function BrandForm(): ReactElement {
  return (
    <RecordForm schema={brandFieldsSchema} actions={null}>
      <TextInput source="name" isRequired helperText="resources.brands.nameNote" />
      <SelectInput source="tier" isRequired choices={useTierChoices()} />
      <TextInput source="segment" isRequired helperText="resources.brands.segmentNote" />
      <NumberInput source="rank" isRequired />
      <NumberInput source="storeCount" />
      <YuanInput source="franchiseFeeCents" helperText="resources.brands.feeNote" />
      <YuanInput source="feePerRoomCents" />
      <NumberInput source="franchiseShare" step={0.005} helperText="resources.brands.shareNote" />
      <NumberInput source="minRooms" />
      <TextInput source="profile" multiline minRows={3} />
      <TextInput source="policyText" multiline minRows={3} />
    </RecordForm>
  );
}

export const brandsSection: ConsoleSection = {
  order: 40,
  resources: [
    {
      name: "brands",
      icon: LoyaltyOutlined,
      list: BrandList,
      ...formPages(<BrandForm />),
    },
  ],
  strings: {
    resources: {
      brands: {
        name: { en: "Brand |||| Brands", zh: "品牌" },
        nameNote: {
          en: "Stores by city are the imported hotels whose brand is exactly this name.",
          zh: "各城市门店数按导入酒店中品牌名完全相同者统计。",
        },
        segmentNote: {
          en: "Brands with the same word share a filter, such as 商务 or 度假.",
          zh: "用词相同的品牌归入同一筛选项，如“商务”“度假”。",
        },
        feeNote: {
          en: "Leave a fee empty if it is unknown; enter 0 if there is none.",
          zh: "费用未知请留空，不收取请填 0。",
        },
        shareNote: {
          en: "Management and system fees ÷ revenue: 0.07 for 7%.",
          zh: "管理费与系统使用费占营收的比例，7% 请填 0.07。",
        },
        fields: {
          name: { en: "Name", zh: "名称" },
          tier: { en: "Tier", zh: "档次" },
          segment: { en: "Segment", zh: "定位" },
          rank: { en: "Rank", zh: "排名" },
          storeCount: { en: "Stores", zh: "门店数" },
          franchiseFeeCents: { en: "Franchise fee", zh: "加盟费" },
          feePerRoomCents: { en: "Fee per room", zh: "单房费用" },
          franchiseShare: { en: "Running fees", zh: "持续费用" },
          minRooms: { en: "Minimum rooms", zh: "最少客房数" },
          profile: { en: "Profile", zh: "品牌简介" },
          policyText: { en: "Franchise policy", zh: "加盟政策" },
        },
      },
    },
  },
};
