import type { LocationObjectCoords } from "expo-location";

export interface Reading {
  coords: Pick<LocationObjectCoords, "latitude" | "longitude" | "accuracy">;
}

/** Positions that expo-location can't give. Only Android has any. */
export const askOwnProviders: (timeout: number) => Promise<Reading>[] = () => [];
