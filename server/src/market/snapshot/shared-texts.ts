/** The driver makes a new string for every cell. One copy of each saves memory and compares faster. */
export function sharedTexts(): <Text extends string | null>(text: Text) => Text {
  const copies = new Map<string | null, string | null>();
  return (text) => {
    if (!copies.has(text)) copies.set(text, text);
    return copies.get(text) as typeof text;
  };
}
