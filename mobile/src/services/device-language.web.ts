/** expo-localization also loads the browser's number and calendar data, which delays the start. */
export const deviceLanguageTag = (): string => navigator.language;
