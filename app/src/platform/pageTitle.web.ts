export function prefixPageTitle(prefix: string): () => void {
  function apply(): void {
    if (!document.title.startsWith(prefix)) document.title = prefix + document.title;
  }
  // Navigation writes the title afresh for each screen.
  const observer = new MutationObserver(apply);
  observer.observe(document.head, { childList: true, subtree: true });
  apply();
  return () => {
    observer.disconnect();
    if (document.title.startsWith(prefix)) document.title = document.title.slice(prefix.length);
  };
}
