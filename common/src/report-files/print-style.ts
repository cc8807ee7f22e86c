import { COLORS } from "../theme/index.ts";
import { Markup } from "./markup.ts";

const colors = COLORS.light;

export const PRINT_STYLE = new Markup(`
@page { size: A4; margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${colors.foreground}; font: 11px/1.5 system-ui, "PingFang SC", "Noto Sans CJK SC", sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: break-word; }
h1 { margin: 0 0 4px; font-size: 24px; line-height: 1.25; }
h2 { margin: 0 0 6px; font-size: 14px; break-after: avoid; }
p { margin: 3px 0; }
section { margin-top: 16px; break-inside: avoid; }
.catalogue h1 { margin-top: 24px; font-size: 18px; break-after: avoid; }
.catalogue section { break-inside: auto; }
.term { white-space: nowrap; }
.note, th, .figure small { color: ${colors["muted-foreground"]}; font-size: 10px; font-weight: 400; }
.fact { display: inline-block; margin-right: 14px; }
.warning { margin: 8px 0; padding: 6px 10px; border-radius: 6px; color: ${colors.warning}; background: ${colors["warning-ground"]}; }
.answer { padding: 12px 14px; border-radius: 10px; background: ${colors.accent}; }
.answer strong { display: block; color: ${colors.primary}; font-size: 28px; line-height: 1.2; }
.figures { display: grid; grid-template-columns: repeat(6, minmax(min-content, 1fr)); gap: 8px 10px; margin: 6px 0; }
.figure small, .figure b { display: block; }
.figure :nth-child(-n + 2) { white-space: nowrap; }
.figure b { font-size: 14px; }
.pair { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 10px 22px; }
.pair section { margin-top: 0; }
figure { margin: 4px 0; break-inside: avoid; }
figcaption { margin-bottom: 2px; font-weight: 600; }
svg { display: block; width: 100%; }
.key { display: inline-block; margin-right: 10px; font-size: 10px; }
.key i { display: inline-block; width: 8px; height: 8px; margin-right: 4px; border-radius: 4px; }
.bar { display: grid; grid-template-columns: 30% 1fr 42px; gap: 6px; align-items: center; }
.bar i { display: block; height: 7px; }
.bar :last-child, .number { text-align: right; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 2px 8px 2px 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
.number { white-space: nowrap; }
.on-target { color: ${colors.primary}; font-weight: 600; }
.is-plan { padding: 0 3px; outline: 1px solid ${colors.foreground}; }
.catalogue table { table-layout: fixed; font-size: 10px; }
.catalogue .number { white-space: normal; }
.catalogue th:nth-child(1) { width: 18%; }
.catalogue th:nth-child(2), .catalogue th:nth-child(3) { width: 12%; }
.catalogue th:nth-child(4) { width: 8%; }
.catalogue tr > :nth-child(5) { padding-left: 8px; }
.catalogue th:nth-child(5) { width: 14%; }
`);
