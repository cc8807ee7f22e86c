export const ALL_SCREENS = import.meta.glob("./**/*.tsx", { base: "/app", eager: true });
