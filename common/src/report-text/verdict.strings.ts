import { defineStrings } from "../wording.ts";

interface Assumed {
  takeover: boolean;
  hotel: string;
  rooms: string;
  lease: string;
  outlay: string | null;
  /** Null if none is counted. */
  refit: string | null;
  occupancy: string;
  occupancyFrom: string;
  adr: string;
  adrFrom: string;
}

export const verdictStrings = defineStrings({
  en: {
    titles: {
      needs_terms: "Enter the deal for a verdict",
      walk_away: "Walk away",
      survey_first: "Survey first",
      negotiate: "Negotiate",
      go: "Go",
    },
    onYourFigures: "On your figures",
    sentences: (sentences: string[]) => sentences.join(" "),
    missing: { rent: "the rent", upfrontCents: "the asking price", adrCents: "your ADR" },
    needs: (terms: string[]) => `A verdict needs ${terms.join(" and ")}.`,
    noPriceForTier: "This report has no price for the tier.",
    atRent: (rent: string) => `At a rent of ${rent}`,
    atPrice: (price: string) => `At a price of ${price}`,
    onTime: (at: string, month: number) => `${at}, the money is back in month ${month}.`,
    late: (at: string, month: number, target: number) =>
      `${at}, the money is back in month ${month}, not by month ${target}.`,
    never: (at: string) => `${at}, the money is not back within the lease.`,
    rentUnearned: "The hotel would not earn its rent.",
    roomToSpare: "That leaves room for trade to disappoint.",
    thin: "That leaves little room if trade disappoints.",
    aboveForecast: "But your figures are over 10% above the forecast, so prove them first.",
    bargain: (limit: string) => `Don’t sign above ${limit}.`,
    onlyAt: (limit: string) => `Talk again only at ${limit} or less.`,
    notEvenRentFree: "Even rent-free, it would not pay back on time.",
    notEvenAsGift: "Even with no price to pay, it would not pay back on time.",
    evenIfBusy: (share: string) => `It is unlikely even at ${share} occupancy.`,
    needsOccupancy: (share: string) => `Paying back on time takes ${share} occupancy.`,
    needsFullHouse: "At this ADR, even a full hotel would not pay back on time.",
    limitIfBusy: (share: string, limit: string) => `At ${share} full, the limit would be ${limit}.`,
    goAndSee: "No hotel results are on file, so count rooms and ask prices nearby first.",
    chance: "Chance on time",
    within: (months: number) => `Target: ${months} months`,
    ifOccupancy: (share: string) => `If ${share} full`,
    walkAwayRent: "Walk-away rent",
    highestPrice: "Highest price",
    offer: "Opening offer",
    safeLimit: "70% chance up to",
    askedIsUnder: "They ask less already",
    evenChance: "Even chance",
    goodChance: "70% chance",
    noGoodChance: "70% is out of reach",
    noRent: "No rent pays back",
    noPrice: "No price pays back",
    payback: "Payback",
    fromSigning: "From signing",
    perMonth: "/month",
    perYear: "/yr",
    typicalChain: "Typical chain",
    independent: "Independent",
    assumes: (deal: Assumed) =>
      `${deal.hotel}, ${deal.rooms}, ${deal.lease} lease${deal.takeover ? " left" : ""}${deal.outlay ? `, ${deal.outlay} to spend` : ""}${deal.takeover ? `, counting ${deal.refit ?? "nothing"} for a refit` : ""}. Occupancy ${deal.occupancy} (${deal.occupancyFrom}), ADR ${deal.adr} (${deal.adrFrom}). After VAT, before income tax and loans.`,
    adrCanFall: (adr: string, gap: string) => `ADR can fall to ${adr} (${gap})`,
    adrMustRise: (adr: string, gap: string) => `ADR must reach ${adr} (${gap})`,
    occupancyCanFall: (share: string, gap: string) => `occupancy can fall to ${share} (${gap})`,
    occupancyMustRise: (share: string, gap: string) => `occupancy must reach ${share} (${gap})`,
    noMargin: (month: number) =>
      `No margin is left: to pay back by month ${month}, neither ADR nor occupancy can fall.`,
    margin: (month: number, rentFree: boolean, ways: string[]) =>
      `To pay back by month ${month}${rentFree ? " with no rent" : ""}, ${ways.join(", or ")}.`,
  },
  zh: {
    titles: {
      needs_terms: "填写条件，即出结论",
      walk_away: "建议放弃",
      survey_first: "先实地调研",
      negotiate: "先谈再签",
      go: "可以签约",
    },
    onYourFigures: "按您填写的数值",
    sentences: (sentences) => sentences.join(""),
    missing: { rent: "租金", upfrontCents: "转让价", adrCents: "预期房价" },
    needs: (terms) => `还需填写${terms.join("和")}。`,
    noPriceForTier: "报告中没有该档次的价格。",
    atRent: (rent) => `按租金 ${rent}`,
    atPrice: (price) => `按转让价 ${price}`,
    onTime: (at, month) => `${at}，第 ${month} 个月回本。`,
    late: (at, month, target) => `${at}，第 ${month} 个月才回本，晚于 ${target} 个月的目标。`,
    never: (at) => `${at}，租期内无法回本。`,
    rentUnearned: "酒店的经营所得不够付租金。",
    roomToSpare: "经营不及预期时仍有余地。",
    thin: "经营不及预期时余地不大。",
    aboveForecast: "但您填写的数值比预测高出 10% 以上，请先求证。",
    bargain: (limit) => `高于 ${limit} 不要签。`,
    onlyAt: (limit) => `降到 ${limit} 以内才值得再谈。`,
    notEvenRentFree: "即使免租也无法按期回本。",
    notEvenAsGift: "即使不付转让费也无法按期回本。",
    evenIfBusy: (share) => `出租率做到 ${share} 也希望不大。`,
    needsOccupancy: (share) => `按期回本需要 ${share} 的出租率。`,
    needsFullHouse: "按这个房价，即使满房也无法按期回本。",
    limitIfBusy: (share, limit) => `若能做到 ${share} 的出租率，上限为 ${limit}。`,
    goAndSee: "周边没有经营数据，请先到附近酒店数房、问价。",
    chance: "按期回本概率",
    within: (months) => `目标 ${months} 个月`,
    ifOccupancy: (share) => `假设出租率 ${share}`,
    walkAwayRent: "租金上限",
    highestPrice: "最高接手价",
    offer: "建议开价",
    safeLimit: "七成把握的上限",
    askedIsUnder: "对方报价已低于此数",
    evenChance: "五成把握",
    goodChance: "七成把握",
    noGoodChance: "达不到七成把握",
    noRent: "零租金也难回本",
    noPrice: "白送也难回本",
    payback: "回本周期",
    fromSigning: "自签约起算",
    perMonth: "/月",
    perYear: "/年",
    typicalChain: "一般连锁品牌",
    independent: "单体酒店",
    assumes: (deal) =>
      `${deal.hotel} ${deal.rooms}，${deal.takeover ? "剩余" : ""}租期 ${deal.lease}${deal.outlay ? `，总投入 ${deal.outlay}` : ""}${deal.takeover ? (deal.refit ? `，已计翻新 ${deal.refit}` : "，未计翻新") : ""}。出租率 ${deal.occupancy}（${deal.occupancyFrom}），平均房价 ${deal.adr}（${deal.adrFrom}）。已扣增值税，未计所得税和贷款。`,
    adrCanFall: (adr, gap) => `平均房价最低可到 ${adr}（${gap}）`,
    adrMustRise: (adr, gap) => `平均房价须达到 ${adr}（${gap}）`,
    occupancyCanFall: (share, gap) => `出租率最低可到 ${share}（${gap}）`,
    occupancyMustRise: (share, gap) => `出租率须达到 ${share}（${gap}）`,
    noMargin: (month) => `已没有余地：要在 ${month} 个月内回本，平均房价和出租率都不能再低。`,
    margin: (month, rentFree, ways) =>
      `${rentFree ? "零租金下" : ""}要在 ${month} 个月内回本，${ways.join("，或")}。`,
  },
});
