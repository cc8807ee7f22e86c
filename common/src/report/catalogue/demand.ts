import { restingOn } from "./indicator.ts";

const fromPlaces = restingOn("places");
const fromCompanies = restingOn("companies");

export const demand = {
  metro_km: fromPlaces(
    "area",
    "km",
    ["Metro", "地铁距离"],
    ["Straight-line distance to the nearest metro station.", "到最近地铁站的直线距离。"],
    ["distance to the nearest metro station", "到最近地铁站的直线距离"],
  ),
  metro_stations: fromPlaces(
    "area",
    "count",
    ["Metro stations", "地铁站数"],
    ["Open metro stations in the area.", "范围内已开通的地铁站数。"],
    ["metro stations", "地铁站计数"],
  ),
  rail_km: fromPlaces(
    "area",
    "km",
    ["Rail", "火车站距离"],
    ["Straight-line distance to the nearest railway station.", "到最近火车站的直线距离。"],
    ["distance to the nearest railway station", "到最近火车站的直线距离"],
  ),
  airport_km: fromPlaces(
    "area",
    "km",
    ["Airport", "机场距离"],
    ["Straight-line distance to the nearest airport.", "到最近机场的直线距离。"],
    ["distance to the nearest airport", "到最近机场的直线距离"],
  ),
  expo_km: fromPlaces(
    "area",
    "km",
    ["Convention", "会展距离"],
    ["Straight-line distance to the nearest convention centre.", "到最近会展中心的直线距离。"],
    ["distance to the nearest convention centre", "到最近会展中心的直线距离"],
  ),
  hospital_beds: fromPlaces(
    "area",
    "count",
    ["Hospital beds", "医院床位"],
    ["Hospital beds, whose patients' families need rooms.", "医院床位数，带来就医和陪护住宿。"],
    ["Σ hospital beds", "Σ 医院床位"],
  ),
  students: fromPlaces(
    "area",
    "count",
    ["Students", "高校学生"],
    [
      "University students, who bring visitors and exam weekends.",
      "高校在校生人数，带来探访和考试住宿。",
    ],
    ["Σ students", "Σ 高校学生"],
  ),
  mall_area: fromPlaces(
    "area",
    "area",
    ["Malls", "商场面积"],
    ["Floor space of the area's malls.", "范围内商场的建筑面积。"],
    ["Σ mall area", "Σ 商场面积"],
  ),
  office_area: fromPlaces(
    "area",
    "area",
    ["Offices", "写字楼面积"],
    [
      "Floor space of the area's offices, which bring business guests.",
      "写字楼的建筑面积，带来商务客。",
    ],
    ["Σ office area", "Σ 写字楼面积"],
  ),
  scenic_visits: fromPlaces(
    "area",
    "perYear",
    ["Attractions", "景区客流"],
    ["Yearly visits to the area's attractions.", "范围内景区的年客流量。"],
    ["Σ attraction visits", "Σ 景区年客流"],
  ),
  dining_500m: fromPlaces(
    "area",
    "count",
    ["Dining", "餐饮配套"],
    ["Places to eat within 500 m of the pin.", "选址点 500 米内的餐饮门店数。"],
    ["dining places within 500 m", "500 米内餐饮门店计数"],
  ),
  companies: fromCompanies(
    "area",
    "count",
    ["Companies", "企业数"],
    ["Registered companies in the area.", "范围内的企业数量。"],
    ["companies", "企业计数"],
  ),
  large_firms: fromCompanies(
    "area",
    "count",
    ["Large firms", "大型企业"],
    [
      "Companies with 300 or more staff, the likeliest to negotiate rates.",
      "员工 300 人及以上的企业，最可能签协议价。",
    ],
    ["companies with 300 or more staff", "员工 300 人及以上的企业计数"],
  ),
  industry_mix: fromCompanies(
    "area",
    "share",
    ["Industries", "行业结构"],
    ["The five industries with the most companies.", "企业数量最多的五个行业。"],
    ["companies in each industry ÷ companies with one", "各行业企业 ÷ 已知行业的企业"],
    "text",
  ),
  planned_places: fromPlaces(
    "area",
    "count",
    ["Planned places", "规划项目"],
    ["Stations, malls and the like that are not yet open.", "尚未建成的车站、商场等项目数。"],
    ["planned places", "规划项目计数"],
  ),
};
