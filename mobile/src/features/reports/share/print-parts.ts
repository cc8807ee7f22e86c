/** Parts that the printed report's pages share. */
import type { Language } from "@hotel-invest/common";
import type { IndicatorId } from "@hotel-invest/common/report";
import { figureStrings } from "../figures/figures.strings";
import type { NamedRow } from "../figures/named-rows";
import { blanksText, isBlank, readingText } from "../figures/readings";
import type { Site } from "../library/useReports";
import { html, note, table, type Content } from "./markup";

/** Known figures as tiles; then the blanks, those of `others` too, with their reasons. */
export function figures(
  site: Site,
  language: Language,
  ids: IndicatorId[],
  others: IndicatorId[] = [],
): Content {
  const tiles = ids
    .filter((id) => !isBlank(site, id))
    .map((id) => {
      const { name, value, city, caveats, basis } = readingText(site, id, language);
      const estimated = site.appraisal.readings[id].basis === "estimated" && basis;
      const remarks = [city && `${figureStrings[language].city} ${city}`, estimated, ...caveats];
      return html`<div class="figure">
        <small>${name}</small
        ><b>${value}</b>${remarks.map((text) => text && html`<small>${text}</small>`)}
      </div>`;
    });
  return [
    tiles.length > 0 && html`<div class="figures">${tiles}</div>`,
    blanksText(site, [...others, ...ids], language).map(note),
  ];
}

export const namedTable = (rows: NamedRow[]): Content =>
  rows.length > 0 &&
  table(
    null,
    rows.map(({ name, details, figure }) => [
      html`${name}<br /><span class="note">${details}</span>`,
      figure,
    ]),
  );
