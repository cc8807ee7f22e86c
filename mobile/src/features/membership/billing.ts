import type { Product, ProductId } from "@hotel-invest/common/accounts";

export interface Sale {
  status: "purchased";
  productId: ProductId;
  receipt: string;
}

/** A `pending` payment awaits someone's approval, and arrives later through `watch`. */
export type PurchaseResult = Sale | { status: "cancelled" | "failed" | "pending" };

/** A store that takes the money. It grants nothing: only the server does, on a receipt. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** Every purchase that the store still knows of. */
  restore(): Promise<PurchaseResult[]>;
  /** Called once the server has granted a sale, perhaps more than once. Stores refund unfinished sales. */
  finish?(receipt: string): Promise<void>;
  /** Reports sales that were paid or refunded outside `purchase`. Returns the function that stops it. */
  watch?(onSale: (sale: Sale) => void): () => void;
}
