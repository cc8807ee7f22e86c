import { restingOn } from "./indicator.ts";

const fromHotels = restingOn("hotels");
const fromMonths = restingOn("hotel_months");
const fromPlan = restingOn("plan");

export const competition = {
  tier_rooms: fromHotels(
    "tier",
    "count",
    ["Tier rooms", "同档客房"],
    ["The rooms that you would compete with directly.", "与您直接竞争的客房数。"],
    ["Σ rooms in the tier", "Σ 同档客房"],
  ),
  rival_km: fromHotels(
    "tier",
    "km",
    ["Nearest rival", "最近竞品"],
    ["How far it is to the closest hotel of your tier.", "到最近一家同档酒店的距离。"],
    ["least distance in the tier", "到同档酒店距离的最小值"],
  ),
  rivals_1km: fromHotels(
    "tier",
    "count",
    ["Rivals in 1 km", "1公里内竞品"],
    ["Hotels of your tier within a 1 km walk.", "1 公里内的同档酒店数。"],
    ["tier's hotels within 1 km", "1 公里内同档酒店计数"],
  ),
  rival_pressure: fromHotels(
    "tier",
    "rooms",
    ["Rival pressure", "竞争压力"],
    [
      "Rival rooms, each counting less the farther away it is.",
      "按距离衰减后的同档客房数，越近权重越高。",
    ],
    ["Σ rooms × e^−km in the tier", "Σ 同档客房 × e^−公里数"],
  ),
  tier_gap: fromHotels(
    "tier",
    "points",
    ["Tier gap", "档次缺口"],
    [
      "Above zero, your tier is scarcer here than in the city.",
      "大于零表示该档次在范围内比全市更稀缺。",
    ],
    [
      "tier's share of the city's supply − its share here",
      "该档次在全市供给中的占比 − 在范围内的占比",
    ],
  ),
  comp_price: fromHotels(
    "tier",
    "yuan",
    ["Rivals' price", "竞品挂牌价"],
    ["What the eight nearest rivals ask for a night.", "最近八家同档酒店的挂牌价中位数。"],
    ["median list price of the 8 nearest in the tier", "最近 8 家同档酒店挂牌价的中位数"],
  ),
  comp_rating: fromHotels(
    "tier",
    "rating",
    ["Rivals' rating", "竞品评分"],
    ["How guests rate the eight nearest rivals.", "最近八家同档酒店的评分中位数。"],
    ["median rating of the 8 nearest in the tier", "最近 8 家同档酒店评分的中位数"],
  ),
  weak_share: fromHotels(
    "tier",
    "share",
    ["Weak rivals", "低分占比"],
    ["Rooms in your tier that are rated under 4.5.", "同档中评分低于 4.5 的客房占比。"],
    [
      "tier's rooms rated under 4.5 ÷ its rooms with a rating",
      "同档评分低于 4.5 的客房 ÷ 有评分的同档客房",
    ],
  ),
  review_pace: fromMonths(
    "tier",
    "perRoom",
    ["Review pace", "点评热度"],
    [
      "New reviews per room in a year, a public sign of demand.",
      "每间客房一年新增的点评数，可侧面反映需求。",
    ],
    [
      "tier's reviews in 12 months ÷ those hotels' rooms",
      "同档近 12 个月新增点评 ÷ 这些酒店的客房",
    ],
  ),
  brand_km: fromHotels(
    "plan",
    "km",
    ["Same brand", "同品牌距离"],
    [
      "How far it is to your brand's nearest open or coming hotel in the circle.",
      "到范围内所选品牌最近一家在营或筹建门店的距离。",
    ],
    ["least distance to the chosen brand", "到所选品牌门店距离的最小值"],
  ),
  fair_share: fromPlan(
    "plan",
    "share",
    ["Fair share", "公平份额"],
    [
      "Your part of the tier's demand if every room sold alike.",
      "若各店出租率相同，您能分到的同档需求份额。",
    ],
    ["your rooms ÷ (your rooms + tier_rooms)", "您的客房 ÷（您的客房 + 同档客房）"],
  ),
  mpi: fromPlan(
    "plan",
    "index",
    ["Occupancy index (MPI)", "渗透指数"],
    [
      "Your planned occupancy against the tier's; 100 is level.",
      "计划出租率与同档水平之比，100 为持平。",
    ],
    ["your occupancy ÷ tier_occ", "您的出租率 ÷ 同档出租率"],
  ),
  ari: fromPlan(
    "plan",
    "index",
    ["Rate index (ARI)", "房价指数"],
    ["Your planned ADR against the tier's; 100 is level.", "计划房价与同档水平之比，100 为持平。"],
    ["your ADR ÷ tier_adr", "您的平均房价 ÷ 同档房价"],
  ),
  rgi: fromPlan(
    "plan",
    "index",
    ["RevPAR index (RGI)", "收益指数"],
    [
      "Your planned RevPAR against the tier's; 100 is level.",
      "计划单房收益与同档水平之比，100 为持平。",
    ],
    ["your occupancy × ADR ÷ tier_revpar", "您的出租率 × 平均房价 ÷ 同档收益"],
  ),
};
