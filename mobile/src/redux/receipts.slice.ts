/** Purchases that the server has not granted yet. They outlast a sign-out, for their owner. */
import type { ReceiptClaim } from "@hotel-invest/common/accounts";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface HeldReceipt extends ReceiptClaim {
  ownerId: string;
  /** The server's reason, if it would not take it. */
  refusal?: string;
  /** A district unlock that is paid for, and still needs a district that it can unlock. */
  unspent?: boolean;
}

export const receiptsSlice = createSlice({
  name: "receipts",
  initialState: { held: [] as HeldReceipt[] },
  reducers: {
    receiptHeld(state, { payload }: PayloadAction<HeldReceipt>) {
      state.held = [...state.held.filter(({ receipt }) => receipt !== payload.receipt), payload];
    },
    /** A store that didn't know of a payment may know of it by now. */
    refusalsRetried(state) {
      for (const held of state.held) if (!held.unspent) delete held.refusal;
    },
    receiptReleased(state, { payload }: PayloadAction<string>) {
      state.held = state.held.filter(({ receipt }) => receipt !== payload);
    },
  },
});

export const { receiptHeld, receiptReleased, refusalsRetried } = receiptsSlice.actions;
