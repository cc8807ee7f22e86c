import { amount } from "../cells/numbers.ts";
import { optional, required } from "../fields.ts";
import { costFault } from "./figure-faults.ts";
import { rowsOfHotels } from "./hotel-matching.ts";
import { HOTEL_FIELDS, HOTEL_FORMS, month } from "./hotel-period.ts";
import { tableSpec } from "./table-spec.ts";

const costFields = {
  rent: optional("rent 租金 房租 物业租金", amount, "180000"),
  staff: optional("staff 人工 人工成本 人力成本 工资 人力 labour labor payroll", amount, "130000"),
  energy: optional("energy 能耗 水电 水电费 能源 能耗成本 utilities", amount, "45000"),
  supplies: optional("supplies 物耗 物料消耗 易耗品 耗材 客用品", amount, "52000"),
  marketing: optional("marketing 营销 营销费用 营销费 推广费 销售费用", amount, "60000"),
  franchise: optional("franchise 加盟费 加盟管理费 品牌管理费 管理费", amount, "48000"),
  other: optional("other 其他 其他成本 其他费用 其它", amount, "30000"),
};

export const costsSpec = tableSpec({
  fields: {
    ...HOTEL_FIELDS,
    month,
    revenue: required(
      "revenue 营业收入 营收 总收入 总营收 收入 营业额 total_revenue",
      amount,
      "820000",
    ),
    ...costFields,
  },
  needs: [HOTEL_FORMS, Object.keys(costFields).map((key) => [key])],
  period: "month",
  rowMaker: async (context) => rowsOfHotels(context, (values) => [costFault(values) ?? values]),
  repeats: { strict: true },
});
