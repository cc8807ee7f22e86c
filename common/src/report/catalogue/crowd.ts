import { restingOn } from "./indicator.ts";

const fromPopulation = restingOn("population");

export const crowd = {
  residents: fromPopulation(
    "area",
    "count",
    ["Residents", "常住人口"],
    ["People who live in the area.", "在范围内居住的人数。"],
    ["Σ residents", "Σ 常住人口"],
  ),
  workers: fromPopulation(
    "area",
    "count",
    ["Workers", "工作人口"],
    ["People who work in the area.", "在范围内工作的人数。"],
    ["Σ workers", "Σ 工作人口"],
  ),
  visitors: fromPopulation(
    "area",
    "perDay",
    ["Visitors", "日均访客"],
    ["People who pass through on an ordinary day.", "平日每天到访的人数。"],
    ["Σ visitors", "Σ 日均访客"],
  ),
  job_ratio: fromPopulation(
    "area",
    "times",
    ["Job ratio", "职住比"],
    ["Above 1, more people work here than live here.", "大于 1 表示工作人口多于居住人口。"],
    ["workers ÷ residents", "工作人口 ÷ 常住人口"],
  ),
  weekend_ratio: fromPopulation(
    "area",
    "times",
    ["Weekend pull", "周末客流比"],
    ["Above 1, the area is busier at weekends.", "大于 1 表示周末比平日更热闹。"],
    ["weekend visitors ÷ visitors", "周末访客 ÷ 日均访客"],
  ),
  pop_growth: fromPopulation(
    "area",
    "change",
    ["Pop. growth", "人口增速"],
    ["How the number of residents moved in a year.", "常住人口的同比变化。"],
    ["residents ÷ a year earlier − 1", "常住人口 ÷ 一年前 − 1"],
  ),
  age_mix: fromPopulation(
    "area",
    "share",
    ["Age mix", "年龄结构"],
    ["How old the neighbourhood is. These are not the guests.", "周边人群（并非住客）的年龄分布。"],
    ["each age band ÷ all bands", "各年龄段人数 ÷ 各段合计"],
    "age",
  ),
  income_mix: fromPopulation(
    "area",
    "share",
    ["Income mix", "收入结构"],
    ["How the neighbourhood divides by income.", "周边人群的收入分布。"],
    ["each income band ÷ all bands", "各收入段人数 ÷ 各段合计"],
    "name",
  ),
  affluence: fromPopulation(
    "area",
    "index",
    ["Income index", "高收入指数"],
    ["High earners here against the city; 100 is level.", "高收入人群占比与全市之比，100 为持平。"],
    ["high-income share ÷ the city's", "高收入人群占比 ÷ 全市该占比"],
  ),
  rooms_per_1k: fromPopulation(
    "area",
    "decimal",
    ["Saturation", "千人客房"],
    ["Rooms for each 1,000 people who live or work here.", "每千名居住及工作人口对应的客房数。"],
    ["1,000 × rooms ÷ (residents + workers)", "1,000 × 客房数 ÷（常住人口 + 工作人口）"],
  ),
};
