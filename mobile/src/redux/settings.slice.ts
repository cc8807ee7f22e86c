/** Choices that belong to the phone, and so outlast a sign-out. */
import type { Language } from "@hotel-invest/common";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { deviceLanguageTag } from "@/services/device-language";

export interface Settings {
  language: Language | "system";
  appearance: "light" | "dark" | "system";
  /** The address of the privacy policy that was agreed to; empty if the operator had set none. */
  agreedPolicy?: string;
}

const initialState: Settings = { language: "system", appearance: "system" };
const DEVICE_LANGUAGE: Language = deviceLanguageTag().startsWith("zh") ? "zh" : "en";

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
  selectors: {
    selectLanguage: ({ language }) => (language === "system" ? DEVICE_LANGUAGE : language),
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectLanguage } = settingsSlice.selectors;
