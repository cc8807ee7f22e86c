import { defineStrings } from "../wording.ts";

interface Assumed {
  takeover: boolean;
  rooms: string;
  leaseMonths: number;
  upfront: string;
  occupancy: string;
  occupancyFrom: string;
  adr: string;
  adrFrom: string;
}

export const verdictStrings = defineStrings({
  en: {
    noRent: "No rent pays back",
    needsAdr: "This report has no price for the tier. Enter the ADR that you expect.",
    ceiling: (monthly: string, area: string, months: number) =>
      `Up to ${monthly} a month for ${area} gets your money back by month ${months}.`,
    leaseEndsThen: " The lease ends then, so that rent would leave you no profit.",
    lateEvenFree: (target: number, month: number) =>
      `Even rent-free, the money is back in month ${month}, not by month ${target}.`,
    neverEvenFree: "Even rent-free, the money is not back within the lease.",
    assumes: ({
      takeover,
      rooms,
      leaseMonths,
      upfront,
      occupancy,
      occupancyFrom,
      adr,
      adrFrom,
    }: Assumed) =>
      `Assumes ${takeover ? "taking over" : "opening"} ${rooms} on a ${leaseMonths}-month lease, ${upfront} upfront, ${occupancy} occupancy (${occupancyFrom}) and ${adr} ADR (${adrFrom}). Before tax and loans.`,
    under: (rent: string, gap: string) => `Your rent, ${rent}, is ${gap} under the limit.`,
    over: (rent: string, gap: string) => `Your rent, ${rent}, is ${gap} over the limit.`,
    atLimit: (rent: string) => `Your rent, ${rent}, is at the limit.`,
    justOver: (rent: string) => `Your rent, ${rent}, is just over the limit.`,
    yourRent: (rent: string) => `Your rent is ${rent}.`,
    backIn: (month: number) => ` The money is back in month ${month}.`,
    neverBack: " The money is not back within the lease.",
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
    noRent: "零租金也难回本",
    needsAdr: "报告中没有该档次的价格，请填写您预期的平均房价。",
    ceiling: (monthly, area, months) =>
      `${area} 月租不超过 ${monthly}，即可在 ${months} 个月内回本。`,
    leaseEndsThen: "届时租期已满，按此租金将没有利润。",
    lateEvenFree: (target, month) =>
      `即使免租也要到第 ${month} 个月才回本，晚于 ${target} 个月的目标。`,
    neverEvenFree: "即使免租，租期内也无法回本。",
    assumes: ({ takeover, rooms, leaseMonths, upfront, occupancy, occupancyFrom, adr, adrFrom }) =>
      `按${takeover ? "接手" : "新开"} ${rooms}、租期 ${leaseMonths} 个月、前期投入 ${upfront}、出租率 ${occupancy}（${occupancyFrom}）、平均房价 ${adr}（${adrFrom}）测算，未计税费和贷款。`,
    under: (rent, gap) => `您的租金 ${rent}，比上限低 ${gap}。`,
    over: (rent, gap) => `您的租金 ${rent}，比上限高 ${gap}。`,
    atLimit: (rent) => `您的租金 ${rent}，已到上限。`,
    justOver: (rent) => `您的租金 ${rent}，略高于上限。`,
    yourRent: (rent) => `您的租金为 ${rent}。`,
    backIn: (month) => `第 ${month} 个月回本。`,
    neverBack: "租期内无法回本。",
    adrCanFall: (adr, gap) => `平均房价最低可到 ${adr}（${gap}）`,
    adrMustRise: (adr, gap) => `平均房价须达到 ${adr}（${gap}）`,
    occupancyCanFall: (share, gap) => `出租率最低可到 ${share}（${gap}）`,
    occupancyMustRise: (share, gap) => `出租率须达到 ${share}（${gap}）`,
    noMargin: (month) => `已没有余地：要在 ${month} 个月内回本，平均房价和出租率都不能再低。`,
    margin: (month, rentFree, ways) =>
      `${rentFree ? "零租金下" : ""}要在 ${month} 个月内回本，${ways.join("，或")}。`,
  },
});
