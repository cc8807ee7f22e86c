/** Streams the tags of a workbook's XML, which may be far larger than is wanted in memory. */
import type { Readable } from "node:stream";

const LONGEST_TAG = 2000;

/** The text in pieces that cut no tag. */
async function* wholeTags(part: Readable): AsyncIterable<string> {
  let rest = "";
  for await (const piece of part.setEncoding("utf8")) {
    const xml: string = rest + piece;
    const end = Math.max(xml.lastIndexOf("<"), xml.length - LONGEST_TAG, 0);
    rest = xml.slice(end);
    yield xml.slice(0, end);
  }
  yield rest;
}

/** Visits each opening tag with one of the `names`. `tag` runs on to the next, so it has the text too. */
export async function eachTag(
  part: Readable,
  names: string[],
  visit: (name: string, tag: string) => void,
): Promise<void> {
  const pattern = new RegExp(String.raw`<(?:\w+:)?(${names.join("|")})[\s/>][^<]*`, "g");
  for await (const xml of wholeTags(part)) {
    for (const [tag, name] of xml.matchAll(pattern)) visit(name, tag);
  }
}

/** Gives a reader of one attribute. It decodes only what a number format needs. */
export function attribute(name: string): (tag: string) => string | undefined {
  const pattern = new RegExp(String.raw`[\s:]${name}=(["'])(.*?)\1`);
  return (tag) => {
    const value = pattern.exec(tag)?.[2];
    if (!value?.includes("&")) return value;
    return value
      .replaceAll("&quot;", '"')
      .replaceAll("&gt;", ">")
      .replace(/&#(x[\da-f]+|\d+);/gi, (_, code) => String.fromCodePoint(Number(`0${code}`)))
      .replace(/&\w+;/g, "");
  };
}
