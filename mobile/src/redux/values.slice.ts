/** Small values that features keep for each user. */
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { signedOut } from "./session.slice";

interface StoredValue {
  ownerId: string;
  key: string;
  value: unknown;
}

export const valuesSlice = createSlice({
  name: "values",
  initialState: { all: [] as StoredValue[] },
  reducers: {
    valueStored(state, { payload }: PayloadAction<StoredValue>) {
      state.all = state.all.filter(
        ({ ownerId, key }) => ownerId !== payload.ownerId || key !== payload.key,
      );
      if (payload.value !== undefined) state.all.push(payload);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state, { payload }) => {
      state.all = state.all.filter(({ ownerId }) => ownerId !== payload.ownerId);
    }),
  selectors: {
    selectValue: (values, ownerId: string, key: string) =>
      values.all.find((stored) => stored.ownerId === ownerId && stored.key === key)?.value,
  },
});

export const { valueStored } = valuesSlice.actions;
export const { selectValue } = valuesSlice.selectors;
