import type { Language } from "@hotel-invest/common";
import type { Context } from "hono";

export const languageOf = (http: Context): Language =>
  http.req.header("accept-language")?.toLowerCase().startsWith("zh") ? "zh" : "en";
