import { toGcj02, type Point } from "@hotel-invest/common";
import * as Location from "expo-location";
import { askOwnProviders, type Reading } from "./own-providers";

export interface Position extends Point {
  /** Too coarse to pay for a report on, until the user confirms the pin. */
  rough: boolean;
}

/** Some phones never answer, so a position that takes this long counts as denied. */
export const PATIENCE_MS = 8000;
const EXACT_METRES = 200;

const marginOf = ({ coords }: Reading): number => coords.accuracy ?? Infinity;

/** The first exact reading, or else the best that came in time. */
async function bestReading(): Promise<Reading | undefined> {
  const readings: Reading[] = [];
  const asked = [
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    ...askOwnProviders(PATIENCE_MS),
  ];
  let timer: ReturnType<typeof setTimeout> | undefined;
  await new Promise((stop) => {
    timer = setTimeout(stop, PATIENCE_MS);
    const note = (reading: Reading): void => {
      readings.push(reading);
      if (marginOf(reading) <= EXACT_METRES) stop(reading);
    };
    void Promise.allSettled(asked.map((reading) => reading.then(note))).then(stop);
  });
  clearTimeout(timer);
  return readings.sort((a, b) => marginOf(a) - marginOf(b))[0];
}

export async function readPosition(): Promise<Position | null> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  // Timed from here, since a user may take a while over the permission dialog.
  const reading = granted && (await bestReading());
  if (!reading) return null;
  const { latitude: lat, longitude: lng } = reading.coords;
  // The one place where the device's WGS-84 becomes the GCJ-02 that everything else uses.
  return { ...toGcj02({ lat, lng }, "wgs84"), rough: marginOf(reading) > EXACT_METRES };
}
