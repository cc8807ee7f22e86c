/** The memo: two pages for a partner or a lender, then an appendix. It has no script. */
import { formatDate } from "../../dates.ts";
import type { AppraisedReport } from "../../lease/index.ts";
import type { MemoLink } from "../../memo-links/index.ts";
import { titleOf } from "../../report-text/index.ts";
import { LANGUAGES, type Language } from "../../wording.ts";
import { coverFacts, fileNameOf, warningsOn } from "../cover/index.ts";
import { indicators, surroundings, trends } from "./appendix.ts";
import {
  asks,
  assumptions,
  cashCurve,
  deal,
  sellersClaim,
  sensitivity,
  verdict,
  years,
} from "./deal.ts";
import { bestAreas, comparables, findings, forecast, sources } from "./evidence.ts";
import { html, note, sideBySide, type Content } from "./markup.ts";
import { memoStrings } from "./memo.strings.ts";
import { STYLE } from "./style.ts";
import { survey, type PhotoUrl } from "./survey.ts";

interface MemoOptions {
  /** The link that the page is served at. */
  link?: MemoLink;
  photoUrl?: PhotoUrl;
}

const LONG_TITLE = 30;
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:";

const documentOf = (title: string, language: Language, body: Content): string =>
  html`<!doctype html>
    <html lang="${language === "zh" ? "zh-CN" : "en"}">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        <style>
          ${STYLE}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;

function heading(appraised: AppraisedReport, language: Language): Content {
  const title = titleOf(appraised.report, language);
  const facts = coverFacts(appraised, language).map(
    ([name, text]) => html`<span class="fact"><small>${name}</small> ${text}</span>`,
  );
  return html`<header>
    <div class="kicker">${memoStrings[language].memo}</div>
    <h1 class="${title.length > LONG_TITLE && "long-title"}">${title}</h1>
    ${facts}
    ${warningsOn(appraised.report, language).map((text) => html`<p class="notice">${text}</p>`)}
  </header>`;
}

function download({ workbookUrl, createdAt, expiresAt }: MemoLink, language: Language): Content {
  const strings = memoStrings[language];
  return html`<section class="screen-only">
    <a class="button" href="${workbookUrl}">${strings.workbook}</a>
    ${note(strings.workbookHint)}
    ${note(strings.linkDates(formatDate(createdAt, language), formatDate(expiresAt, language)))}
  </section>`;
}

/** It shows the whole of the report's survey, so pass that through `surveyToShare` first. */
export function memoPage(
  appraised: AppraisedReport,
  language: Language,
  { link, photoUrl }: MemoOptions = {},
): string {
  const { report, appraisal } = appraised;
  // The second page has room for one of these.
  const claim = sellersClaim(appraisal, language);
  const strengths = findings(appraisal, "strengths", language);
  const [outlook, asked] = [forecast(appraised, language), asks(appraisal, language)];
  const first = [
    heading(appraised, language),
    bestAreas(appraised, language),
    verdict(appraisal, language),
    link && download(link, language),
    deal(appraisal, language),
    asked ? sideBySide(outlook, asked) : outlook,
    comparables(appraised, language),
  ];
  const second = [
    years(appraisal, language),
    sideBySide(findings(appraisal, "risks", language), sensitivity(appraisal, language)),
    sideBySide(claim ?? strengths, cashCurve(appraisal, language)),
    assumptions(appraisal, language),
    sources(report, language),
  ];
  const appendix = [
    html`<h1>${memoStrings[language].appendix}</h1>`,
    survey(report, language, photoUrl),
    claim && strengths,
    trends(appraised, language),
    surroundings(appraised, language),
    indicators(appraised, language),
  ];
  return documentOf(
    fileNameOf(appraised, language),
    language,
    html`<div class="page">${first}</div>
      <div class="page">${second}</div>
      <div class="page">${appendix}</div>`,
  );
}

/** In both languages, since nothing is known of who asks. */
export const lapsedLinkPage = (): string =>
  documentOf(
    memoStrings.zh.lapsed,
    "zh",
    LANGUAGES.map((language) => {
      const { lapsed, lapsedHint } = memoStrings[language];
      return html`<section lang="${language}">
        <h1>${lapsed}</h1>
        <p>${lapsedHint}</p>
      </section>`;
    }),
  );
