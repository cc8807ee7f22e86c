export const thumbnailUrl = (url: string): string =>
  `${url}${url.includes("?") ? "&" : "?"}size=thumbnail`;
