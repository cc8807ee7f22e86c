/** What the holder of a link can open. Logs name a route by its pattern, and so never hold a token. */
import { idSchema } from "@hotel-invest/common";
import { appraiseReport } from "@hotel-invest/common/lease";
import {
  fileNameOf,
  lapsedLinkPage,
  memoPage,
  WORKBOOK_TYPE,
  workbookBytes,
} from "@hotel-invest/common/report-files";
import { z } from "zod";
import { found } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { route } from "../../http/route.ts";
import { readPhoto } from "../uploads/uploads.service.ts";
import { openLink } from "./memo-links.service.ts";

const UNLISTED = { "X-Robots-Tag": "noindex, nofollow, noarchive" };

// A workbook takes far longer to make than a page, and anyone with the link can ask for it.
const DOWNLOADS: Limit = {
  name: "memo-workbooks",
  max: 20,
  per: 60,
  wording: {
    en: "Too many downloads. Try again in a minute.",
    zh: "下载过于频繁，请一分钟后再试。",
  },
};

// Any length, so that a link that was cut short gets the page that explains it.
const tokenSchema = z.object({ token: z.string().regex(/^\w+$/) });
const anyHolder = { method: "get", access: "guest", params: tokenSchema } as const;

const page = route(
  { ...anyHolder, path: "/memos/:token", summary: "A shared memo, as a page with no script" },
  async ({ params, http }, { db }) => {
    const opened = await openLink(db, params.token);
    if (!opened) return http.html(lapsedLinkPage(), 404, UNLISTED);
    const [{ link }, appraised] = [opened, appraiseReport(opened.report)];
    const photoUrl = (id: string): string => `${link.url}/photos/${id}`;
    return http.html(memoPage(appraised, link.language, { link, photoUrl }), 200, UNLISTED);
  },
);

const workbook = route(
  { ...anyHolder, path: "/memos/:token/workbook.xlsx", summary: "A shared memo's workbook" },
  async ({ params, http }, { db }) => {
    const { link, report } = found(await openLink(db, params.token));
    await countUse(db, DOWNLOADS, link.id);
    const appraised = appraiseReport(report);
    const name = encodeURIComponent(`${fileNameOf(appraised, link.language)}.xlsx`);
    return http.body(new Uint8Array(await workbookBytes(appraised, link.language)), 200, {
      ...UNLISTED,
      "Content-Type": WORKBOOK_TYPE,
      "Content-Disposition": `attachment; filename="memo.xlsx"; filename*=UTF-8''${name}`,
    });
  },
);

const photo = route(
  {
    ...anyHolder,
    path: "/memos/:token/photos/:id",
    summary: "A survey photo in a shared memo, for as long as its link opens",
    params: tokenSchema.extend({ id: idSchema }),
  },
  async ({ params: { token, id }, http }, services) => {
    const { report } = found(await openLink(services.db, token));
    found(report.survey?.rivals.find(({ photoIds }) => photoIds.includes(id)));
    const bytes = await readPhoto(services, { id, size: "full", publicOnly: false });
    return http.body(new Uint8Array(bytes), 200, { ...UNLISTED, "Content-Type": "image/jpeg" });
  },
);

export const sharedMemoRoutes = [page, workbook, photo];
