import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { online: true },
  reducers: {
    connectionChanged: (_, { payload }: PayloadAction<boolean>) => ({ online: payload }),
  },
  selectors: { selectOnline: (connection) => connection.online },
});

export const { connectionChanged } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;
