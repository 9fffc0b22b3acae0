import { userApi, type User } from '@aiteam/contract/users';
import { request } from '@/api/request';
import type { AccountService } from './account';
import { onConnect, onServerEvent } from './connection';
import { showLanguage, usePreferences } from './preferences';
import { updateMe } from './session';

async function follow(user: User): Promise<void> {
  updateMe(user);
  const { unsent } = usePreferences.getState();
  usePreferences.setState({ theme: unsent.theme ?? user.theme });
  await showLanguage(unsent.locale ?? user.locale);
}

/** Tells the account of a theme or language chosen here, and follows one chosen on another device. */
export const profileSync: AccountService = {
  start() {
    const stopped = new AbortController();
    const { signal } = stopped;
    let queue: Promise<unknown> = Promise.resolve();

    async function exchange(): Promise<void> {
      const { unsent } = usePreferences.getState();
      if (Object.keys(unsent).length === 0) return follow(await request(userApi.me, { signal }));
      const user = await request(userApi.update, { body: unsent, signal });
      if (usePreferences.getState().unsent === unsent) usePreferences.setState({ unsent: {} });
      return follow(user);
    }

    // One at a time, so that the last choice wins. One that fails is made again at the next connect.
    function sync(): void {
      queue = queue.then(() => Promise.allSettled([exchange()]));
    }

    const stops = [
      onConnect(sync),
      onServerEvent('stale', (paths) => paths.includes(userApi.me.path) && sync()),
      usePreferences.subscribe(({ unsent }, previous) => {
        if (unsent !== previous.unsent && Object.keys(unsent).length > 0) sync();
      }),
      () => stopped.abort(),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
