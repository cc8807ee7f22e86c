/**
 * Which stored hotel a row of results is about. Its name decides, because every chain and register
 * numbers hotels its own way.
 */
import { hotelChoice } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import { hotels, storedNameKey } from "../../market/market.table.ts";
import { memoised } from "../../memo.ts";
import { EMPTY_CELL, Fault } from "../cells/cell.ts";
import { hotelsBySourceId } from "./hotel-identity.ts";
import { nameKey } from "./matching.ts";
import { type LookUp, lookUpIn } from "./stored-rows.ts";
import type { FileContext, ImportContext, StagedRow } from "./table-spec.ts";

type Hotel = { id: number; name: string; address: string | null; city: string; source?: string };
type Naming = { hotelId?: string; hotelName?: string };
type Index = { lookUp: LookUp; get(key?: string): Hotel[] };

/** 汉庭酒店(人民广场店) is also written 汉庭人民广场店. PostgreSQL reads this pattern too. */
const TRIMMINGS = /[\s()[\]【】·•-]|酒店(?=.)/g;
const looseKey = (name: string): string => nameKey(name).toLowerCase().replace(TRIMMINGS, "");
const numberIn = (meaning = ""): string | undefined => /^#(\d{1,9})\b/.exec(meaning)?.[1];

const UNKNOWN_NAME = new Fault("is not the name of any imported hotel", "没有这个名称的酒店");
const SHARED_NAME = new Fault("is the name of more than one hotel", "有多家同名酒店");
const UNKNOWN_ID = new Fault(
  "is not the id of any imported hotel; give the hotel's name, or import the hotels with their ids",
  "没有这个 ID 的酒店，请提供酒店名称，或先导入带 ID 列的酒店表",
  "hotelId",
);

function indexOf({ db }: ImportContext, query: SQL, keyType?: string): Index {
  const byKey = new Map<string | undefined, Hotel[]>();
  const get = (key?: string): Hotel[] => byKey.get(key) ?? [];
  const add = (hotel: Hotel & { key: string }): unknown =>
    byKey.set(String(hotel.key), [...get(String(hotel.key)), hotel]);
  return { get, lookUp: lookUpIn<Hotel>(db, query, add, keyType) };
}

const theOne = (found: Hotel[]): Hotel | undefined =>
  found.every(({ id }) => id === found[0].id) ? found[0] : undefined;

function ownerOfId(owners: Hotel[], source?: string): Hotel | Fault {
  if (owners.length === 0) return UNKNOWN_ID;
  const owner = theOne(owners) ?? theOne(owners.filter((hotel) => hotel.source === source));
  if (owner) return owner;
  const sources = [...new Set(owners.map((hotel) => hotel.source))].sort();
  const en = `fits more than one hotel; give the hotel's name, or a source in which the id is unique (its sources: ${sources.join(", ")})`;
  const zh = `对应多家酒店，请提供酒店名称，或填写此 ID 唯一的“数据来源”（现有：${sources.join("、")}）`;
  return new Fault(en, zh, "hotelId");
}

class HotelFinder {
  private readonly indexes: Record<"id" | "name" | "loose" | "number", Index>;
  /** Two senders may each have a 人民广场店, so what a name means is remembered for one source. */
  private readonly list: string | null;

  constructor(private readonly context: ImportContext) {
    const from = sql`as key, id, name, address, city_code as city from ${context.stored(hotels)} hotel`;
    this.list = context.source ? `hotels of ${context.source}` : null;
    this.indexes = {
      id: indexOf(context, hotelsBySourceId(context)),
      name: indexOf(context, sql`select ${storedNameKey(sql`name`)} ${from}`),
      loose: indexOf(context, sql`select loose ${from} join loose_names using (id)`),
      number: indexOf(context, sql`select id ${from}`, "int"),
    };
  }

  async lookUp(batch: Naming[]): Promise<void> {
    const { indexes, context, list } = this;
    const names = [...new Set(batch.flatMap(({ hotelName }) => hotelName ?? []))];
    names.push(...names.flatMap((name) => context.meanings.of(list, name) ?? []));
    await indexes.id.lookUp(batch.map(({ hotelId }) => hotelId));
    await indexes.name.lookUp(names.map(nameKey));
    await indexes.number.lookUp(names.map(numberIn));
    const missed = names.filter((name) => this.called(name).length === 0);
    if (missed.length === 0) return;
    await context.db.execute(sql`create temp table if not exists loose_names as select id,
      regexp_replace(lower(normalize(name, nfkc)), '${sql.raw(TRIMMINGS.source)}', '', 'g') as loose
      from ${context.stored(hotels)} hotel`);
    await indexes.loose.lookUp(missed.map(looseKey));
  }

  private called(given: string): Hotel[] {
    const { name, number, loose } = this.indexes;
    const exact = name.get(nameKey(given));
    if (exact.length > 0) return exact;
    return numberIn(given) ? number.get(numberIn(given)) : loose.get(looseKey(given));
  }

  find({ hotelId, hotelName }: Naming): Hotel | Fault {
    const { source, meanings } = this.context;
    const owners = this.indexes.id.get(hotelId);
    if (!hotelName) return ownerOfId(owners, source);
    // Either of two namesakes may send the next file, so a choice between them is not remembered.
    const list = this.called(hotelName).length > 1 ? null : this.list;
    const hotel = meanings.read(list, hotelName, (name) => {
      const found = this.called(name);
      const one =
        theOne(found) ?? theOne(found.filter(({ id }) => owners.some((it) => it.id === id)));
      if (one) return one;
      const choices = found
        .slice(0, 20)
        .map((it) => ({ en: hotelChoice(it), zh: hotelChoice(it) }));
      const fault = found.length > 0 ? SHARED_NAME : UNKNOWN_NAME;
      return fault.blaming("hotelName", { choices, isHotel: true });
    });
    const tied = owners.filter((owner) => owner.source === source);
    if (hotel instanceof Fault || !tied[0] || tied.some(({ id }) => id === hotel.id)) return hotel;
    const en = `is this source's id for another hotel, ${tied[0].name}; mend it, or leave the id out`;
    return new Fault(en, `在该来源中是“${tied[0].name}”的 ID，请更正或不导入此列`, "hotelId");
  }
}

/** Matches each of a batch to its hotel, and has `make` check its values and give its rows. */
export function rowsOfHotels<Values extends Naming>(
  context: ImportContext,
  make: (values: Values, city: string) => (object | Fault)[],
): (batch: Values[], file: FileContext) => Promise<(StagedRow[] | Fault)[]> {
  const finder = new HotelFinder(context);
  const namesIn = memoised<FileContext, Map<string | undefined, string>>(() => new Map());
  return async (batch, file) => {
    // Some files name each hotel only on its first row.
    for (const row of batch) {
      row.hotelName ??= namesIn(file).get(row.hotelId);
      if (row.hotelId && row.hotelName) namesIn(file).set(row.hotelId, row.hotelName);
    }
    await finder.lookUp(batch);
    const unnamed = EMPTY_CELL.blaming(file.has("hotelName") ? "hotelName" : "hotelId");
    return batch.map((values) => {
      const named = values.hotelName ?? values.hotelId;
      const hotel = named ? finder.find(values) : unnamed;
      if (hotel instanceof Fault) return hotel;
      const match = { hotelId: hotel.id, city: hotel.city, named };
      const rows = make(values, hotel.city);
      return rows.map((row) => (row instanceof Fault ? row : Object.assign(row, match)));
    });
  };
}
