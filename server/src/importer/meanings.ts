/** What the operator says that unknown words mean, in this import or an earlier one. */
import type { UnknownWord } from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import { tableOf } from "../db/bulk.ts";
import { prepareChanges, type Workspace } from "../market/store/changes.ts";
import { wordMeanings } from "../market/store/imports.table.ts";
import { Fault } from "./cells/cell.ts";

const keyOf = (word: string): string => word.normalize("NFKC").toLowerCase().slice(0, 200);

export class Meanings {
  /** The words that were read by their meaning. Those with a `list` are remembered. */
  readonly used = new Map<string, UnknownWord & { list: string | null }>();
  private readonly given: Map<string, string>;
  private readonly remembered: Map<string, string>;

  constructor(stored: (typeof wordMeanings.$inferSelect)[], given: Record<string, string> = {}) {
    this.given = new Map(Object.entries(given).map(([word, meaning]) => [keyOf(word), meaning]));
    this.remembered = new Map(
      stored.map(({ list, word, meaning }) => [`${list} ${word}`, meaning]),
    );
  }

  of(list: string | null, word: string): string | undefined {
    return this.given.get(keyOf(word)) ?? this.remembered.get(`${list} ${keyOf(word)}`);
  }

  /** Reads `word`, or else its meaning. A word that is known is never given another. */
  read<Value>(list: string | null, word: string, read: (word: string) => Value): Value | Fault {
    const value = read(word);
    if (!(value instanceof Fault) || !value.question) return value;
    const question = { isHotel: false, ...value.question, word, meaning: null };
    const meaning = this.of(list, word);
    const meant = meaning ? read(meaning) : value;
    if (!meaning || meant instanceof Fault) return value.blaming(value.field, question);
    this.used.set(`${list} ${keyOf(word)}`, { ...question, meaning, list });
    return meant;
  }

  prepareToRemember(workspace: Workspace): Promise<void> {
    const lasting = [...this.used.values()].filter(({ list }) => list);
    const rows = lasting.map(({ list, word, meaning }) => [list, keyOf(word), meaning]);
    const given = tableOf("said", { list: "text", word: "text", meaning: "text" }, rows);
    return prepareChanges(workspace, wordMeanings, sql`select * from ${given}`);
  }
}
