/** Parts that the printed report's pages share. */
import type { Language } from "../wording.ts";
import type { IndicatorId } from "../report/index.ts";
import {
  blanksText,
  figureStrings,
  isBlank,
  readingText,
  type NamedRow,
} from "../report-text/index.ts";
import type { AppraisedReport } from "../lease/index.ts";
import { html, note, table, type Content } from "./markup.ts";

/** Known figures as tiles; then the blanks, those of `others` too, with their reasons. */
export function figures(
  site: AppraisedReport,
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
