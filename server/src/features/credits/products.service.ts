/** The catalogue is fixed in code; the operator sets only prices and what is on sale. */
import {
  PRODUCT_IDS,
  PRODUCTS,
  type Product,
  type ProductId,
  type ProductOffer,
} from "@hotel-invest/common/accounts";
import type { Database } from "../../db/database.ts";
import { found } from "../../http/errors.ts";
import { productOffers } from "./credits.table.ts";

export async function listProducts(db: Database): Promise<Product[]> {
  const offers = await db.select().from(productOffers);
  return PRODUCT_IDS.map((id) => ({
    id,
    kind: PRODUCTS[id].benefit.kind,
    priceCents: PRODUCTS[id].listPriceCents,
    onSale: true,
    ...offers.find((offer) => offer.id === id),
  }));
}

export const readProduct = async (db: Database, id: ProductId): Promise<Product> =>
  found((await listProducts(db)).find((product) => product.id === id));

export async function setOffer(db: Database, id: ProductId, offer: ProductOffer): Promise<Product> {
  await db
    .insert(productOffers)
    .values({ id, ...offer })
    .onConflictDoUpdate({ target: productOffers.id, set: offer });
  return readProduct(db, id);
}
