// Styles are not applied under jest; the browser tests check them.
export {};
