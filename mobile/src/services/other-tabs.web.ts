export function watchOtherTabs(onChange: (key: string) => void): () => void {
  function listener({ key }: StorageEvent): void {
    if (key !== null) onChange(key);
  }
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}
