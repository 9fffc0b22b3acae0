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
