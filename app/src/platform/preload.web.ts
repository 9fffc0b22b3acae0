/** Long enough for the first screen and its data to have had the connection to themselves. */
const DELAY_MS = 1500;

export function preloadLater(preload: () => Promise<void>): () => void {
  const timer = setTimeout(() => void preload(), DELAY_MS);
  return () => clearTimeout(timer);
}
