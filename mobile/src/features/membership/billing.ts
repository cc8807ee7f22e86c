import type { Product, ProductId } from "@hotel-invest/common/accounts";

export interface Sale {
  status: "purchased";
  productId: ProductId;
  receipt: string;
}

export type PurchaseResult = Sale | { status: "cancelled" | "failed" };

/** A store that takes the money. It grants nothing: only the server does, on a receipt. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Every purchase that the store still knows of. */
  restore(): Promise<PurchaseResult[]>;
}
