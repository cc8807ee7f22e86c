import Constants from "expo-constants";
import { Platform } from "react-native";

const extra = Constants.expoConfig?.extra ?? {};
const setting = (value: unknown): string | undefined =>
  typeof value === "string" && value !== "" ? value : undefined;

/** The web build is served by the backend. A phone in development looks for it beside Metro. */
function defaultApiUrl(): string {
  if (Platform.OS === "web") return `${window.location.origin}/api`;
  return `http://${Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost"}:3000/api`;
}

export const API_URL = setting(extra.apiUrl)?.replace(/\/$/, "") ?? defaultApiUrl();
export const HAS_GOOGLE_MAPS_KEY = setting(extra.googleMapsApiKey) !== undefined;

/** Makes a path from the server, with or without its leading /api, absolute. */
export const absoluteUrl = (url: string): string =>
  url.startsWith("/") ? API_URL + url.replace(/^\/api(?=\/)/, "") : url;
