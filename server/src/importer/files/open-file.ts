/** Tells a file's format by its content, since exports often carry the wrong extension. */
import { isAscii } from "node:buffer";
import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import iconv from "iconv-lite";
import { chardet } from "jschardet";
import { openCsv } from "./csv.ts";
import { openGeoJson } from "./geojson.ts";
import { EMPTY_FILE, type InputFile, type KnowsHeader, refuseFile, type Sheet } from "./sheet.ts";
import { openWorkbook, UNREADABLE } from "./workbook.ts";

const MAX_BYTES = 2 ** 30;
const WORKBOOK_MARKS = ["504b0304", "d0cf11e0"];
const ENCODINGS = ["utf-8", "utf-8-sig", "gb18030", "utf-16", "utf-16-le", "utf-16-be"];

async function sizeOf(file: InputFile): Promise<number> {
  const found = await stat(file.path).catch(() => null);
  if (!found?.isFile()) throw refuseFile(file, { en: "no such file.", zh: "文件不存在。" });
  if (found.size <= MAX_BYTES) return found.size;
  throw refuseFile(file, {
    en: "a file may be 1 GB. Split it, by city or by year, and give all the parts.",
    zh: "文件最大 1 GB。请按城市或年份拆分。",
  });
}

/** `telling` is the first piece that isn't plain ASCII, which may be far down a file of numbers. */
async function scan(file: InputFile): Promise<{ sha256: string; head: Buffer; telling: Buffer }> {
  const hash = createHash("sha256");
  let head: Buffer | undefined;
  let telling: Buffer | undefined;
  try {
    for await (const piece of createReadStream(file.path) as AsyncIterable<Buffer>) {
      hash.update(piece);
      head ??= piece;
      if (!telling && !isAscii(piece)) telling = piece;
    }
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw refuseFile(file, { en: `it can't be read (${code}).`, zh: `无法读取（${code}）。` });
  }
  if (!head) throw refuseFile(file, EMPTY_FILE);
  return { sha256: hash.digest("hex"), head, telling: telling ?? head };
}

/** Gives each table in the file: one, or for a workbook one for each sheet that isn't empty. */
export async function openFile(
  file: InputFile,
  knows: KnowsHeader,
): Promise<{ sha256: string; sheets: Sheet[] }> {
  const bytes = await sizeOf(file);
  const { sha256, head, telling } = await scan(file);
  const scanned = { ...file, bytes, encoding: "", head: "" };
  if (WORKBOOK_MARKS.includes(head.toString("hex", 0, 4))) {
    return { sha256, sheets: await openWorkbook(scanned, knows) };
  }
  const detected = chardet.detect(telling, { includeEncodings: ENCODINGS }).encoding;
  scanned.encoding = detected?.replace(/-sig$/i, "") ?? (isAscii(telling) ? "utf-8" : "");
  if (!iconv.encodingExists(scanned.encoding)) throw refuseFile(file, UNREADABLE);
  scanned.head = iconv.decode(head, scanned.encoding);
  const open = { "{": openGeoJson, "<": openWorkbook }[scanned.head.trimStart()[0]] ?? openCsv;
  return { sha256, sheets: await open(scanned, knows) };
}
