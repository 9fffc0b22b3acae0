import { PHONE_RETURN_URL } from '@aiteam/contract/auth';
import { addEventListener, getInitialURL } from 'expo-linking';
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser';

export const returnUrl: string = PHONE_RETURN_URL;

export interface SignInWindow {
  /** Resolves when the provider sends the user back, or when they close it. */
  show: (url: string) => Promise<WebBrowserAuthSessionResult>;
  /** Call when it will not be shown after all. */
  release: () => void;
}

/** Call it during the press. Null means that the browser blocked it. */
export const reserveSignInWindow = (): SignInWindow | null => ({
  show: (url) => openAuthSessionAsync(url, returnUrl),
  release() {},
});

/**
 * Reports the links that may carry an answer which `show` missed. The system can end the app while the
 * provider's page is open, and Android can report that page as closed before it delivers the link.
 */
export function onIncomingLink(listener: (url: string) => void): () => void {
  void getInitialURL().then((url) => url && listener(url));
  const subscription = addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
