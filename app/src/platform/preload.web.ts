/** Long enough for the first screen and its data to have had the connection to themselves. */
const DELAY_MS = 1500;

/** Browsers offer a service worker only over HTTPS or on localhost, and a development build has none. */
async function keepPageForOffline(): Promise<void> {
  if (!__DEV__ && 'serviceWorker' in navigator)
    await navigator.serviceWorker.register('/app/service-worker.js');
}

export function preloadLater(preload: () => Promise<void>): () => void {
  const timer = setTimeout(() => void Promise.allSettled([preload().then(keepPageForOffline)]), DELAY_MS);
  return () => clearTimeout(timer);
}

export function preloadOnFirstUse(preload: () => Promise<void>): () => void {
  const waiting = new AbortController();
  function start(): void {
    waiting.abort();
    void preload();
  }
  for (const name of ['pointerup', 'keyup'])
    addEventListener(name, start, { capture: true, signal: waiting.signal });
  return () => waiting.abort();
}
