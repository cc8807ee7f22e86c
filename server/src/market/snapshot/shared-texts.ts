/**
 * The driver makes a new string for every cell. A property name is interned: one copy of each text,
 * which `===` compares by address.
 */
export const shared = <Text extends string | null>(text: Text): Text =>
  text === null ? text : (Object.keys({ [text]: true })[0] as Text);
