import { restingOn } from "./indicator.ts";

const fromPlan = restingOn("plan");
const fromListings = restingOn("listings");

export const investment = {
  area_per_room: fromPlan(
    "plan",
    "area",
    ["Area per room", "单房面积"],
    ["The floor space that you rent for each room.", "每间客房分摊的租赁面积。"],
    ["area ÷ rooms", "面积 ÷ 客房数"],
  ),
  market_rent: fromListings(
    "area",
    "rent",
    ["Asking rent", "市场租金"],
    ["What landlords ask in live lease listings here.", "范围内在租物业的报价中位数。"],
    ["median of 12 × monthly rent ÷ area ÷ 365", "（12 × 月租金 ÷ 面积 ÷ 365）的中位数"],
  ),
  transfer_price: fromListings(
    "area",
    "yuanPerRoom",
    ["Asking price", "单房转让价"],
    [
      "What sellers ask per room in live transfer listings here.",
      "范围内在售酒店的单房转让报价中位数。",
    ],
    ["median of price ÷ rooms", "（转让价 ÷ 客房数）的中位数"],
  ),
  transfer_rate: fromListings(
    "area",
    "share",
    ["Hotels for sale", "挂牌转让率"],
    ["The part of the area's hotels that is up for transfer.", "正在挂牌转让的酒店占比。"],
    ["live transfers ÷ hotel_count", "在线转让项目 ÷ 酒店数"],
  ),
  diluted_occ: fromPlan(
    "plan",
    "share",
    ["Diluted occupancy", "稀释出租率"],
    [
      "Today's demand spread over today's rooms, the pipeline and, if it is new, your hotel.",
      "现有需求分摊到在营、筹建和您新增的客房后的出租率。",
    ],
    [
      "market_nights ÷ 365 ÷ (tier_rooms + tier's pipeline + your new rooms)",
      "估算间夜 ÷ 365 ÷（同档客房 + 同档筹建客房 + 您新增的客房）",
    ],
  ),
  revenue: fromPlan(
    "plan",
    "yuanPerYear",
    ["Revenue", "年营收"],
    ["A full year's takings once the hotel has ramped up.", "度过爬坡期后一整年的营业收入。"],
    [
      "365 × rooms × occupancy × ADR × (1 + other income)",
      "365 × 客房数 × 出租率 × 平均房价 ×（1 + 非房收入比例）",
    ],
  ),
  profit: fromPlan(
    "plan",
    "yuanPerYear",
    ["Profit", "年利润"],
    [
      "What such a year leaves after costs and the first year's rent, before income tax and loans.",
      "稳定期一整年扣除成本和首年租金后的利润，未计所得税和贷款。",
    ],
    ["earnings before rent − yearly rent", "付租前利润 − 年租金"],
  ),
  rent_ratio: fromPlan(
    "plan",
    "share",
    ["Rent to revenue", "租金占比"],
    ["The part of revenue that goes to the landlord.", "租金占营收的比例。"],
    ["yearly rent ÷ revenue", "年租金 ÷ 年营收"],
  ),
  rent_cover: fromPlan(
    "plan",
    "times",
    ["Rent cover", "租金覆盖"],
    ["How many times earnings before rent pay the rent.", "付租前利润是租金的多少倍。"],
    ["earnings before rent ÷ yearly rent", "付租前利润 ÷ 年租金"],
  ),
  breakeven_occ: fromPlan(
    "plan",
    "share",
    ["Break-even occupancy", "保本出租率"],
    ["Below this occupancy the hotel loses money.", "出租率低于此值即亏损。"],
    [
      "(fixed cost + rent) ÷ (365 × rooms × margin on a sold night)",
      "（固定成本 + 租金）÷（365 × 客房数 × 单间夜边际利润）",
    ],
  ),
  walk_away_rent: fromPlan(
    "plan",
    "rent",
    ["Walk-away rent", "租金上限"],
    [
      "The highest rent at which you still get your money back in time.",
      "在目标年限内仍能回本的最高租金。",
    ],
    [
      "highest first-year rent with cumulative cash ≥ 0 at the target, ÷ 365 ÷ area, rounded down to the fen",
      "目标期末累计现金流 ≥ 0 的最高首年租金 ÷ 365 ÷ 面积，不足一分的部分舍去",
    ],
  ),
  payback_simple: fromPlan(
    "plan",
    "months",
    ["Simple payback", "静态回本周期"],
    ["Months to earn back the upfront cost at a steady pace.", "按稳定期利润收回投资所需的月数。"],
    ["12 × upfront cost ÷ (earnings before rent − rent)", "12 × 前期投入 ÷（付租前利润 − 租金）"],
  ),
  payback_full: fromPlan(
    "plan",
    "months",
    ["Cash payback", "现金回本周期"],
    [
      "The same, counting the works, the ramp-up and rent rises.",
      "计入装修期、爬坡期和租金递增后的回本月数。",
    ],
    ["first month with cumulative cash ≥ 0", "累计现金流首次 ≥ 0 的月份"],
  ),
  lease_margin: fromPlan(
    "plan",
    "months",
    ["Lease after payback", "回本后租期"],
    ["The months of the lease that remain after payback.", "回本之后还剩多少个月租期。"],
    ["lease months − payback_full", "租期月数 − 现金回本周期"],
  ),
  irr: fromPlan(
    "plan",
    "share",
    ["IRR", "内部收益率"],
    [
      "The yearly return over the whole lease, before income tax and loans.",
      "整个租期的年化回报率，未计所得税和贷款。",
    ],
    ["(1 + monthly IRR)¹² − 1", "（1 + 月内部收益率）¹² − 1"],
  ),
  stress_cash: fromPlan(
    "plan",
    "yuanPerYear",
    ["Cash in a bad year", "压力现金流"],
    [
      "A year's cash if ADR falls 10% and occupancy 10 points.",
      "房价降 10% 且出租率降 10 个百分点时的年现金流。",
    ],
    [
      "earnings − rent at 0.9 × ADR and occupancy − 10 points",
      "房价 × 0.9、出租率 − 10 个百分点时的付租前利润 − 租金",
    ],
  ),
};
