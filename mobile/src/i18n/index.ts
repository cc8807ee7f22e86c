export { formatDate, type DateStyle } from "./dates";
export { defineStrings, useLanguage, useStrings, useWording } from "./strings";
