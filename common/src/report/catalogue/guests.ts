import { restingOn } from "./indicator.ts";

const fromGuests = restingOn("guests");

export const guests = {
  top_origins: fromGuests(
    "area",
    "share",
    ["Top origins", "客源城市"],
    ["The ten places that send the most guests.", "贡献间夜最多的十个客源地。"],
    ["nights from each origin ÷ nights with an origin", "各客源地的间夜 ÷ 已知客源地的间夜"],
    "name",
  ),
  origin_top3: fromGuests(
    "area",
    "share",
    ["Concentration", "客源集中度"],
    ["How much rests on the three largest outside origins.", "前三大外地客源地的间夜占比。"],
    [
      "nights from the top 3 other cities or provinces ÷ nights with an origin",
      "前 3 个外地城市或省份的间夜 ÷ 已知客源地的间夜",
    ],
  ),
  local_share: fromGuests(
    "area",
    "share",
    ["Local guests", "本市客"],
    ["Nights booked by people of the same city.", "本市住客的间夜占比。"],
    ["nights from the same city ÷ nights with an origin", "本市客人的间夜 ÷ 已知客源地的间夜"],
  ),
  province_share: fromGuests(
    "area",
    "share",
    ["In-province", "省内客"],
    ["Nights booked from elsewhere in the province.", "省内其他城市住客的间夜占比。"],
    [
      "nights from the province's other cities ÷ nights with an origin",
      "省内其他城市的间夜 ÷ 已知客源地的间夜",
    ],
  ),
  overseas_share: fromGuests(
    "area",
    "share",
    ["Inbound", "入境客"],
    ["Nights booked from abroad.", "境外住客的间夜占比。"],
    ["overseas nights ÷ nights with an origin", "境外客人的间夜 ÷ 已知客源地的间夜"],
  ),
  business_share: fromGuests(
    "area",
    "share",
    ["Business", "商务客"],
    ["Nights spent on business, which fill weekdays.", "商务出行的间夜占比，决定工作日出租率。"],
    ["business nights ÷ nights with a purpose", "商务间夜 ÷ 已知出行目的的间夜"],
  ),
  ota_share: fromGuests(
    "area",
    "share",
    ["Through OTAs", "OTA占比"],
    [
      "Nights sold through booking platforms, which take commission.",
      "经在线预订平台售出、需付佣金的间夜占比。",
    ],
    ["OTA nights ÷ nights with a channel", "OTA 间夜 ÷ 已知渠道的间夜"],
  ),
  corporate_share: fromGuests(
    "area",
    "share",
    ["Negotiated", "协议客"],
    ["Nights sold at companies' negotiated rates.", "按企业协议价售出的间夜占比。"],
    ["corporate nights ÷ nights with a channel", "协议客间夜 ÷ 已知渠道的间夜"],
  ),
  member_share: fromGuests(
    "area",
    "share",
    ["Members", "会员客"],
    ["Nights sold through loyalty schemes.", "经会员渠道售出的间夜占比。"],
    ["member nights ÷ nights with a channel", "会员间夜 ÷ 已知渠道的间夜"],
  ),
  repeat_share: fromGuests(
    "area",
    "share",
    ["Repeat", "回头客"],
    ["Nights booked by guests who had stayed before.", "再次入住的客人所占的间夜比例。"],
    ["repeat nights ÷ nights where that is known", "回头客间夜 ÷ 已知是否回头的间夜"],
  ),
  guest_age: fromGuests(
    "area",
    "share",
    ["Guest age", "住客年龄"],
    ["How old the people who stay here are.", "住客的年龄分布。"],
    ["nights in each age band ÷ nights with an age", "各年龄段的间夜 ÷ 已知年龄的间夜"],
    "age",
  ),
};
