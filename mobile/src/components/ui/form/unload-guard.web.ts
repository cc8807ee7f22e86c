/** Has the browser ask before it reloads or closes the page. Returns the function that stops it. */
export function askBeforeUnload(isUnsaved: () => boolean): () => void {
  const ask = (event: Event): void => {
    if (isUnsaved()) event.preventDefault();
  };
  addEventListener("beforeunload", ask);
  return () => removeEventListener("beforeunload", ask);
}
