/** What a GB/T 2260 code says by its digits alone. */

export const provinceCodeOf = (code: string): string => `${code.slice(0, 2)}0000`;

/** Taiwan, Hong Kong and Macau are 71, 81 and 82. */
export const isMainland = (code: string): boolean => code < "700000";

export const isMunicipality = (code: string): boolean => /^(11|12|31|50)/.test(code);

export function cityCodeOf(code: string): string {
  if (isMunicipality(code)) return provinceCodeOf(code);
  // A county that its province governs directly, such as 仙桃, is a city of its own.
  return code.slice(2, 4) === "90" ? code : `${code.slice(0, 4)}00`;
}
