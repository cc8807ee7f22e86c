import { isUtf8 } from "node:buffer";
import { readFileSync, statSync } from "node:fs";
import { planSchema, type LeasePlan } from "@hotel-invest/common/report";
import iconv from "iconv-lite";
import { validate } from "../../http/route.ts";
import { refusalFor } from "../../refusal.ts";

const MAX_BYTES = 256 * 1024;

/** PowerShell saves UTF-16, and Notepad on a Chinese Windows may save GBK. */
function encodingOf(bytes: Buffer): string {
  if (bytes.includes(0)) return "utf-16";
  return isUtf8(bytes) ? "utf-8" : "gb18030";
}

function parsePlan(path: string): LeasePlan {
  if (statSync(path).size > MAX_BYTES) throw new Error("it is over 256 KB");
  const bytes = readFileSync(path);
  const given = JSON.parse(iconv.decode(bytes, encodingOf(bytes)));
  const plan = validate(planSchema, given);
  // A misspelt term would otherwise give a verdict on its default, with no word.
  const unknown = Object.keys(given).filter((term) => !Object.hasOwn(plan, term));
  if (unknown.length > 0) throw new Error(`no term is called ${unknown.join(" or ")}`);
  return plan;
}

export function readPlanFile(path: string): LeasePlan {
  try {
    return parsePlan(path);
  } catch (error) {
    throw refusalFor(`The plan in ${path} can't be used`, error);
  }
}
