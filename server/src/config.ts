import type { Storage } from "./db/connect.ts";
import type { Mode } from "./db/installation.ts";

export interface Config extends Storage {
  mode: Mode;
  /** Where `demo` shows sign-in codes. */
  print(line: string): void;
}
