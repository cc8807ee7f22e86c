export { formatDate } from "./dates";
export { defineStrings, useLanguage, useStrings, useWording } from "./strings";
