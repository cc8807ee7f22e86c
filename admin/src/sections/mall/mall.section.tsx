import { formatYuan } from "@hotel-invest/common";
import { MALL_CATEGORIES, MALL_KIND_LABELS, type MallItem } from "@hotel-invest/common/mall";
import StorefrontOutlined from "@mui/icons-material/StorefrontOutlined";
import type { ReactElement } from "react";
import type { ConsoleSection } from "../../section.ts";
import { ReviewQueue } from "../review/ReviewQueue.tsx";

const STATUSES = {
  pending: { en: "Pending", zh: "待审核" },
  live: { en: "Live", zh: "已上架" },
  hidden: { en: "Rejected or withdrawn", zh: "未通过或已下架" },
};

const MallQueue = (): ReactElement => (
  <ReviewQueue<MallItem>
    resource="mall-items"
    statuses={STATUSES}
    factsOf={({ kind, category, priceFromCents, supplierName }, say) => [
      [{ en: "Kind", zh: "类型" }, say(MALL_KIND_LABELS[kind])],
      [{ en: "Category", zh: "分类" }, say(MALL_CATEGORIES[category])],
      [
        { en: "Starting price", zh: "起价" },
        priceFromCents === null ? "–" : formatYuan(priceFromCents, 2),
      ],
      [{ en: "Supplier", zh: "供应商" }, supplierName],
    ]}
  />
);

export const mallSection: ConsoleSection = {
  order: 20,
  resources: [{ name: "mall-items", icon: StorefrontOutlined, list: MallQueue }],
  strings: { resources: { "mall-items": { name: { en: "Mall items", zh: "商城审核" } } } },
};
