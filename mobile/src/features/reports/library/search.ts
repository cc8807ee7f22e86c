const folded = (text: string): string => text.normalize("NFKC").toLowerCase();

/** Whether every word that was typed occurs in one of the texts. */
export function matches(search: string, texts: readonly string[]): boolean {
  const haystack = folded(texts.join("\n"));
  return folded(search)
    .split(/\s+/)
    .every((word) => haystack.includes(word));
}
