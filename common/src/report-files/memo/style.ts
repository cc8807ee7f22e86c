import { COLORS } from "../../theme/index.ts";
import { Markup } from "./markup.ts";

const colors = COLORS.light;

/** One page of markup serves A4 and a phone's browser. Sizes are in rem, so only the root differs. */
export const STYLE = new Markup(`
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { font: 10.2px/1.42 system-ui, "PingFang SC", "Noto Sans CJK SC", sans-serif; -webkit-text-size-adjust: 100%; }
body { margin: 0; color: ${colors.foreground}; background: ${colors.background}; font-variant-numeric: tabular-nums; overflow-wrap: break-word; }
h1 { margin: 0 0 .3rem; font-size: 2rem; line-height: 1.25; }
.long-title { font-size: 1.4rem; }
h2 { margin: 0 0 .4rem; font-size: 1.2rem; break-after: avoid; }
h2 .note { margin-left: .6rem; }
p { margin: .3rem 0; }
section { margin-top: 1.2rem; break-inside: avoid; }
.page + .page { break-before: page; }
.kicker { color: ${colors.primary}; font-weight: 600; }
.note, th, small { color: ${colors["muted-foreground"]}; font-size: .88rem; font-weight: 400; }
.fact { display: inline-block; margin-right: 1.2rem; }
.notice { margin: .5rem 0; padding: .3rem .8rem; border-left: 3px solid; color: ${colors.warning}; }
.verdict { padding: 1rem 1.3rem; border-radius: 10px; background: ${colors.muted}; }
.verdict h2 { margin: 0; font-size: 2.1rem; line-height: 1.25; }
.verdict > p:first-of-type { font-size: 1.1rem; }
.verdict .figure b { font-size: 1.6rem; }
.verdict.primary { background: ${colors.accent}; }
.verdict.warning { background: ${colors["warning-ground"]}; }
.primary h2, .on-target { color: ${colors.primary}; font-weight: 700; }
.warning h2 { color: ${colors.warning}; }
.destructive h2 { color: ${colors.destructive}; }
.figures { display: grid; grid-template-columns: repeat(6, minmax(min-content, 1fr)); gap: .5rem 1rem; margin: .5rem 0; }
.verdict .figures { grid-template-columns: repeat(4, minmax(min-content, 1fr)); }
.pair .figures { grid-template-columns: repeat(2, minmax(0, 1fr)); }
.figure > * { display: block; }
.figure b { font-size: 1.25rem; white-space: nowrap; }
.pair { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 0 2rem; }
.with-map { grid-template-columns: minmax(0, 5fr) minmax(0, 9fr); }
figure { margin: .3rem 0; break-inside: avoid; }
figcaption { font-weight: 600; }
svg { display: block; width: 100%; }
.map { border-radius: 10px; background: ${colors["map-land"]}; }
.key { display: inline-block; margin-right: .7rem; font-size: .88rem; }
.key i { display: inline-block; width: .7rem; height: .7rem; margin-right: .3rem; border-radius: 50%; }
.scroll { overflow-x: auto; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: .15rem 0 .15rem .6rem; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
th { vertical-align: bottom; white-space: pre-line; word-break: keep-all; }
tr > :first-child { padding-left: 0; }
.number { text-align: right; }
td.number, .years td { white-space: nowrap; }
.years td { padding-block: .08rem; font-size: .92rem; }
.is-plan { padding: 0 .3rem; outline: 1px solid ${colors.foreground}; }
.terms { columns: 3; column-gap: 2rem; font-size: .92rem; }
.terms div { display: flex; justify-content: space-between; gap: .5rem; border-bottom: 1px solid ${colors.border}; break-inside: avoid; }
.remark { white-space: pre-line; }
.photos { display: flex; flex-wrap: wrap; gap: .5rem; }
.photos img { max-width: 100%; height: 11rem; border-radius: 6px; object-fit: cover; }
.survey section, .indicators section { break-inside: auto; }
.phone-only { display: none; }
.indicators table { table-layout: fixed; font-size: .92rem; }
.indicators th:nth-child(1) { width: 19%; }
.indicators th:nth-child(2), .indicators th:nth-child(3) { width: 14%; }
.indicators th:nth-child(4) { width: 9%; }
.indicators td:last-child { padding-left: 1.5rem; }
.button { display: block; padding: .9rem; border-radius: 10px; color: ${colors["primary-foreground"]}; background: ${colors.primary}; font-weight: 600; text-align: center; text-decoration: none; }
@media print {
  .page > section:first-child { margin-top: 0; }
  .screen-only { display: none; }
  .scroll { overflow: visible; }
  .years th { font-size: .8rem; }
  .years .number { padding-left: .35rem; }
  .with-map td:first-child { width: 60%; max-width: 0; overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
}
@media screen {
  html { font-size: 15px; }
  body { max-width: 68rem; margin: auto; padding: 16px; }
  section, .page + .page { margin-top: 1.8rem; }
  th, td, .years td, .terms div { padding-top: .35rem; padding-bottom: .35rem; }
  .years tr > :first-child { position: sticky; left: 0; padding-right: .4rem; background: ${colors.background}; }
}
@media screen and (max-width: 760px) {
  h1 { font-size: 1.5rem; }
  .pair { grid-template-columns: minmax(0, 1fr); }
  .figures, .verdict .figures { grid-template-columns: repeat(2, minmax(min-content, 1fr)); }
  .verdict { padding: 1rem; }
  .verdict .figure b { font-size: min(1.4rem, 4.8vw); }
  .terms { columns: 1; }
  .phone-only { display: block; }
  table { font-size: .92rem; }
  .survey tr > :nth-child(2) { display: none; }
  .years th { white-space: nowrap; }
  .indicators tr { display: grid; grid-template-columns: 4fr 4fr 4fr 3fr; border-bottom: 1px solid ${colors.border}; }
  .indicators tr > :nth-child(n) { width: auto; min-width: 0; border: 0; white-space: normal; }
  .indicators tr > td:last-child { grid-column: 1 / -1; padding: 0 0 .35rem; }
  .indicators th:last-child { display: none; }
}
`);
