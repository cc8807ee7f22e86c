import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** Not `randomUUID`, which a browser withholds from a page served over plain HTTP. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
