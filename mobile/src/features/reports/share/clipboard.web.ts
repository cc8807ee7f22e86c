/**
 * Plain HTTP has no `navigator.clipboard`. expo-clipboard then focuses a hidden field, which an open
 * sheet doesn't allow, and copies nothing. A selection needs no focus.
 */
export async function copyText(text: string): Promise<boolean> {
  const holder = Object.assign(document.createElement("span"), { textContent: text });
  holder.style.cssText = "position:fixed;opacity:0;user-select:text";
  document.body.append(holder);
  getSelection()?.selectAllChildren(holder);
  const copied = document.execCommand("copy");
  holder.remove();
  return copied;
}
