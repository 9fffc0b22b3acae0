// Runs in the browser's service worker, and keeps the web app's one page so that it opens without a connection.
// The scripts and fonts are named by content, so the browser's own cache keeps those.

interface WorkerEvent {
  request: Request;
  waitUntil: (work: Promise<unknown>) => void;
  respondWith: (response: Promise<Response>) => void;
}

const worker = self as unknown as {
  registration: { scope: string };
  skipWaiting: () => Promise<void>;
  addEventListener: (name: 'install' | 'fetch', listener: (event: WorkerEvent) => void) => void;
};

const PAGE = worker.registration.scope;
const CACHE = 'page';

const isPage = ({ ok, headers }: Response): boolean =>
  ok && Boolean(headers.get('content-type')?.startsWith('text/html'));

/** The server's page while it answers, so that a new release is never held back. */
async function openPage(event: WorkerEvent): Promise<Response> {
  const response = await fetch(event.request).catch(() => Response.error());
  if (isPage(response)) {
    const copy = response.clone();
    event.waitUntil(caches.open(CACHE).then((cache) => cache.put(PAGE, copy)));
  }
  const isUnreachable = response.type === 'error' || response.status >= 500;
  return (isUnreachable && (await caches.match(PAGE))) || response;
}

worker.addEventListener('install', (event) => {
  event.waitUntil(
    caches
      .open(CACHE)
      .then((cache) => cache.add(PAGE))
      .then(() => worker.skipWaiting()),
  );
});

worker.addEventListener('fetch', (event) => {
  if (event.request.mode === 'navigate') event.respondWith(openPage(event));
});

export {};
