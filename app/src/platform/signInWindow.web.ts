import { WEB_RETURN_PATH } from '@aiteam/contract/auth';
import { openAuthSessionAsync } from 'expo-web-browser';
import type * as phone from './signInWindow';

export const returnUrl: string = location.origin + WEB_RETURN_PATH;

/** A browser allows a popup only during a press, so it opens empty while the server is asked where it goes. */
export const reserveSignInWindow: typeof phone.reserveSignInWindow = () => {
  const windowName = `sign-in-${Date.now()}`;
  const popup = window.open('', windowName, 'popup,width=500,height=650');
  return (
    popup && {
      show: (url) => openAuthSessionAsync(url, returnUrl, { windowName }),
      release: () => popup.close(),
    }
  );
};

/** A provider's page can cut the popup off from its opener. The popup then finishes the sign-in itself. */
export const onIncomingLink: typeof phone.onIncomingLink = (listener) => {
  if (!window.opener) listener(location.href);
  return () => {};
};
