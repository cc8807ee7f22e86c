/** A browser moves the page for the keyboard by itself. */
export { Fragment as AboveKeyboard } from "react";
export { ScrollView as FormScroll } from "react-native";
