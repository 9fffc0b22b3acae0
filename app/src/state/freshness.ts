import { refreshQueries } from '@/api/cache';
import type { AccountService } from './account';
import { onConnect, onServerEvent } from './connection';

const COALESCE_MS = 50;

/** Fetches again what the server says has changed, and everything after a connect. */
export const freshness: AccountService = {
  start() {
    const stalePaths = new Set<string>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function flush(): void {
      for (const path of stalePaths) void refreshQueries({ queryKey: [path] });
      stalePaths.clear();
      timer = undefined;
    }

    const stops = [
      onConnect(() => void refreshQueries()),
      onServerEvent('stale', (paths) => {
        for (const path of paths) stalePaths.add(path);
        timer ??= setTimeout(flush, COALESCE_MS);
      }),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  },
};
