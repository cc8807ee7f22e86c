/** Invented suppliers, with something in every category and one item that awaits review. */
import { MALL_CATEGORIES, type MallCategory, type MallKind } from "@hotel-invest/common/mall";
import type { Services } from "../../http/services.ts";
import { sampleUser } from "../accounts/accounts.sample.ts";
import { mallItems } from "./mall.table.ts";

type Item = [category: MallCategory, title: string, fromYuan: number | null, description: string];

const SUPPLIERS: Record<MallKind, [handle: string, name: string]> = {
  product: ["supplier", "示例酒店用品公司"],
  service: ["services", "示例酒店服务公司"],
};

const AWAITING_REVIEW: Item = ["linen", "羽丝绒枕芯", 35, "高低两种规格，可整体水洗。100 只起订。"];

const ITEMS: Item[] = [
  AWAITING_REVIEW,
  [
    "linen",
    "60 支全棉贡缎四件套",
    168,
    "适配 1.5 米和 1.8 米床，耐工业洗涤，可绣店标。50 套起订。",
  ],
  ["linen", "加厚全棉浴巾与面巾", 32, "浴巾 650 克，面巾 150 克，双线锁边。200 套起订。"],
  ["amenities", "环保洗漱六件套", 2, "秸秆牙刷与梳子，纸质包装，可印店名。2,000 套起订。"],
  ["amenities", "壁挂式洗发沐浴套装", 18, "400 毫升可补充装，附免打孔支架。"],
  [
    "furniture",
    "中端客房成套家具",
    8800,
    "含床架、床头柜、书桌和开放式衣柜，按图纸定制，上门安装。",
  ],
  ["furniture", "独立袋装弹簧床垫", 980, "厚 25 厘米，阻燃面料，质保十年。"],
  ["appliances", "联网智能门锁", 360, "支持房卡、密码与手机开门，可对接常见酒店管理系统。"],
  ["appliances", "客房静音小冰箱", 520, "容积 40 升，无压缩机，可嵌入柜体。"],
  ["cleaning", "客房清洁工作车", 680, "三层置物，双布草袋，静音脚轮。"],
  ["catering", "自助早餐保温餐炉", 420, "容量 9 升，电加热，可视缓降盖。"],
  [
    "consulting",
    "投资项目一对一诊断",
    3000,
    "顾问到场看物业，复核排房、造价和租约，出具书面意见。",
  ],
  [
    "roomNights",
    "淡季间夜预售换现金",
    null,
    "按约定价格预先出售一批间夜，先收款、后接待。折扣与有效期由双方商定。",
  ],
  [
    "platformOperation",
    "OTA 全渠道代运营",
    2800,
    "按月收费，负责页面维护、调价、活动报名和点评回复。",
  ],
  ["shortVideo", "探店短视频与团购上线", 4500, "拍摄剪辑 10 条短视频，搭建团购套餐，每月复盘。"],
  ["traffic", "新店流量提升计划", 1800, "为期 90 天，优化图片、搜索词和广告投放。"],
  ["renovation", "老店翻新设计", null, "从样板间到施工图，按建筑面积报价，可分层施工不停业。"],
];

export async function loadSampleMall({ db }: Services): Promise<void> {
  for (const [kind, [handle, name]] of Object.entries(SUPPLIERS)) {
    const supplierId = await sampleUser(db, handle, name, "supplier");
    const own = ITEMS.filter(([category]) => MALL_CATEGORIES[category].kind === kind);
    await db.insert(mallItems).values(
      own.map((item, index) => {
        const [category, title, fromYuan, description] = item;
        return {
          supplierId,
          kind: MALL_CATEGORIES[category].kind,
          category,
          title,
          description,
          priceFromCents: fromYuan && fromYuan * 100,
          status: item === AWAITING_REVIEW ? ("pending" as const) : ("live" as const),
          updatedAt: new Date(Date.now() - index * 3_600_000).toISOString(),
          sample: true,
        };
      }),
    );
  }
}
