import { networkInterfaces } from 'node:os';
import { loadEnvFile } from '@aiteam/server/platform/env-file';
import { isLoopbackUrl } from '@aiteam/server/platform/loopback';
import getPort, { portNumbers } from 'get-port';
import { localNetworkAddress } from './support/network';
import { BUILT_COMMAND } from './support/paths';
import { appTool, main, tool } from './support/tools';

loadEnvFile();
const port = process.env.PORT || 3000;

function trialUrl(): URL {
  if (process.env.PUBLIC_URL) throw new Error('A trial is for a private server. Unset PUBLIC_URL.');
  if (process.env.TRIAL_URL) return new URL(process.env.TRIAL_URL);
  const address = localNetworkAddress(networkInterfaces());
  if (!address) throw new Error('This computer is on no local network. Join one, or set TRIAL_URL.');
  return new URL(`http://${address}:${port}`);
}

await main(async () => {
  const { origin, hostname } = trialUrl();
  // A simulator on this computer needs nothing opened.
  const [host, reach] = isLoopbackUrl(origin) ? ['127.0.0.1', '--localhost'] : ['0.0.0.0', '--lan'];
  const expoPort = process.env.RCT_METRO_PORT || (await getPort({ port: portNumbers(8081, 8099) }));

  await tool`tsx scripts/build.ts`;
  console.log(`Sign in at http://127.0.0.1:${port}/app, then choose "Sign in on your phone" in Settings.`);
  const parts = [
    tool({ stdio: ['ignore', 'inherit', 'inherit'], env: { HOST: host, TRIAL_URL: origin } })`
      ${process.execPath} ${BUILT_COMMAND} serve`,
    appTool({ env: { EXPO_PUBLIC_SERVER_URL: origin, REACT_NATIVE_PACKAGER_HOSTNAME: hostname } })`
      expo start --go ${reach} --port ${expoPort}`,
  ];
  await Promise.race(parts).finally(() => parts.forEach((part) => part.kill()));
});
