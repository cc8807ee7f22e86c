/** Imported names must not be able to send the terminal commands. */
export const terminalText = (lines: string[]): string =>
  lines.map((line) => line.replace(/\p{Control}/gu, " ")).join("\n");
