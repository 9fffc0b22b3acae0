import { loadEnvFile } from '@aiteam/server/platform/env-file';
import getPort, { portNumbers } from 'get-port';
import { appTool, main, tool } from './support/tools';

loadEnvFile();
const serverUrl = `http://127.0.0.1:${process.env.PORT || 3000}`;
const appPort = await getPort({ port: portNumbers(8081, 8099) });
const appUrl = `http://localhost:${appPort}`;

console.log(`The app that reloads is at ${appUrl}/app`);
await main(async () => {
  const parts = [
    tool({ stdio: ['ignore', 'inherit', 'inherit'], env: { DEV_ORIGIN: appUrl } })`
      tsx watch --clear-screen=false scripts/aiteam.ts serve`,
    appTool({ env: { EXPO_PUBLIC_SERVER_URL: serverUrl } })`expo start --localhost --port ${appPort}`,
  ];
  await Promise.race(parts).finally(() => parts.forEach((part) => part.kill()));
});
