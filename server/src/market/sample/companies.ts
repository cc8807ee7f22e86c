/** Invented employers, for the report and the client finder. */
import { shortName } from "../../geo/names.ts";
import type { NewRow } from "../store/rows.ts";
import { anyWord, markedAsSample } from "./made-up-names.ts";
import type { SampleCity, Spot } from "./sample-city.ts";

/** An industry, and the word for it in a company's name. The commonest come first. */
const INDUSTRIES = [
  ["批发零售", "商贸"],
  ["制造", "制造"],
  ["信息技术", "科技"],
  ["商务服务", "咨询"],
  ["建筑", "建设"],
  ["金融", "投资"],
  ["交通物流", "物流"],
  ["医药健康", "医药"],
  ["文化传媒", "传媒"],
  ["教育", "教育"],
];

const LARGE_FIRMS_IN_ANY_CITY = 4;
const FIRMS_IN_ANY_TOWN = 3;

export function* companiesOf(town: SampleCity, scattered: number): Generator<NewRow<"companies">> {
  const { dice, city, centres } = town;
  const cityName = shortName(city.name);
  function company(spot: Spot, staff = Math.ceil(45 * dice.wobble(1.3))): NewRow<"companies"> {
    const [industry, trade] = dice.favourite(INDUSTRIES);
    return {
      ...spot,
      name: markedAsSample(`${cityName}${anyWord(dice)}${trade}有限公司`),
      industry,
      staff,
    };
  }
  for (let made = 0; made < LARGE_FIRMS_IN_ANY_CITY; made++) {
    yield company(town.within(city.centre, 2.5), dice.whole(300, 3000));
  }
  for (const centre of centres) {
    for (let made = 0; made < FIRMS_IN_ANY_TOWN; made++) yield company(town.within(centre, 1.8));
  }
  for (let made = 0; made < scattered; made++) yield company(town.anywhere());
}
