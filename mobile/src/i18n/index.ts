export { defineStrings, formatDate } from "@hotel-invest/common";
export { useLanguage, useStrings, useWording } from "./strings";
