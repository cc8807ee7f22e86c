import { distanceKm } from "../../coordinates.ts";
import { formatDate } from "../../dates.ts";
import type { SurveyedRival, Visit } from "../../forecast/index.ts";
import { formatNumber, formatYuan } from "../../money.ts";
import { wholePercent } from "../../report-text/index.ts";
import type { SiteReport } from "../../report/index.ts";
import type { Language } from "../../wording.ts";
import { rivalStatus } from "../cover/index.ts";
import { block, html, note, table, type Content } from "./markup.ts";
import { memoStrings } from "./memo.strings.ts";

export type PhotoUrl = (photoId: string) => string | undefined;

function visitCells({ rooms, visits }: SurveyedRival, language: Language): Content[] {
  const inOrder = [...visits].sort((a, b) => a.date.localeCompare(b.date));
  const lines = (text: (visit: Visit) => string): Content =>
    inOrder.map((visit) => html`<div>${text(visit)}</div>`);
  return [
    lines(({ date }) => formatDate(date, language, "day")),
    lines(({ priceCents }) => (priceCents === null ? "—" : formatYuan(priceCents))),
    lines(({ roomsTaken }) =>
      roomsTaken === null || rooms === null
        ? "—"
        : `${roomsTaken} · ${wholePercent(roomsTaken / rooms)}`,
    ),
  ];
}

function remarksOn({ name, note, photoIds }: SurveyedRival, photoUrl?: PhotoUrl): Content {
  const urls = photoIds.flatMap((id) => photoUrl?.(id) ?? []);
  if (note === "" && urls.length === 0) return null;
  return html`<figure>
    <figcaption>${name}</figcaption>
    <p class="remark">${note}</p>
    <div class="photos">${urls.map((url) => html`<img src="${url}" alt="${name}" />`)}</div>
  </figure>`;
}

export function survey(report: SiteReport, language: Language, photoUrl?: PhotoUrl): Content {
  const strings = memoStrings[language];
  const rivals = (report.survey?.rivals ?? [])
    .map((rival) => ({ ...rival, km: distanceKm(report, rival) }))
    .sort((a, b) => a.km - b.km);
  if (rivals.length === 0) return null;
  const { name, km, rooms } = strings.hotelColumns;
  const rows = rivals.map((rival) => [
    html`${rival.name} <small>${rivalStatus(rival, language)}</small>`,
    formatNumber(rival.km, 2),
    rival.rooms ?? "—",
    ...visitCells(rival, language),
  ]);
  return html`<div class="survey">
    ${block(
      strings.survey,
      table([name, km, rooms, ...strings.visitColumns], rows),
      note(strings.surveyHint),
      rivals.map((rival) => remarksOn(rival, photoUrl)),
    )}
  </div>`;
}
