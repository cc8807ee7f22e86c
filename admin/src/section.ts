import type { Wording } from "@hotel-invest/common";
import type { ResourceProps } from "react-admin";

/** Each leaf is one text in both languages. Its dotted path is its key for `translate` and labels. */
export interface Strings {
  [key: string]: Wording | Strings;
}

/** What a folder of `sections` gives the console. */
export interface ConsoleSection {
  /** Its place in the menu. The lowest is the first page. */
  order: number;
  /**
   * A resource NAME gets the path /NAME and, if it has a `list`, a menu entry. `list` may be any
   * page. react-admin's lists and forms reach it at /api/admin/NAME.
   */
  resources: ResourceProps[];
  /** `resources.NAME.name` titles a resource, and `resources.NAME.fields.FIELD` labels a field. */
  strings: Strings;
}
