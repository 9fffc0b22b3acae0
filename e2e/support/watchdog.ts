import type { BrowserContext, ConsoleMessage } from '@playwright/test';

const LOST_CONNECTION =
  /net::ERR_(INTERNET_DISCONNECTED|CONNECTION_\w+|EMPTY_RESPONSE)|^WebSocket connection to|when fetching the script\.$/;
/** A server that is being stopped turns away what was already on its way. */
const STOPPING = /^Failed to load resource: the server responded with a status of 503/;
const REFUSAL = /^Failed to load resource: the server responded with a status of 4\d\d/;

/** Chromium itself logs lost connections and the API's refusals, which are the app's to handle. */
function isBrowserNotice(message: ConsoleMessage): boolean {
  const isAsset = message.location().url.includes('/app/');
  if (STOPPING.test(message.text())) return true;
  return LOST_CONNECTION.test(message.text()) || (REFUSAL.test(message.text()) && !isAsset);
}

/** Collects console errors, uncaught exceptions and requests that leave our server. */
export class Watchdog {
  private readonly seen: string[] = [];
  private readonly allowed: (RegExp | string)[] = [];

  constructor(private readonly serverUrl: string) {}

  /** Accepts what this test causes on purpose: an error's text, or the address of its own mock. */
  allow(pattern: RegExp | string): void {
    this.allowed.push(pattern);
  }

  watch(context: BrowserContext): void {
    context.on('console', (message) => {
      if (message.type() !== 'error' || isBrowserNotice(message)) return;
      this.seen.push(`Console error: ${message.text()} (${message.location().url})`);
    });
    context.on('weberror', (failure) => this.seen.push(`Uncaught: ${failure.error().stack}`));
    context.on('request', (request) => this.checkAddress(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => this.checkAddress(socket.url())));
  }

  faults(): string[] {
    const isAllowed = (fault: string): boolean =>
      this.allowed.some((pattern) =>
        typeof pattern === 'string' ? fault.includes(pattern) : pattern.test(fault),
      );
    return this.seen.filter((fault) => !isAllowed(fault));
  }

  private checkAddress(address: string): void {
    // `data:` and `blob:` addresses have no host.
    const { host } = new URL(address);
    if (host && host !== new URL(this.serverUrl).host) this.seen.push(`Left our server: ${address}`);
  }
}
