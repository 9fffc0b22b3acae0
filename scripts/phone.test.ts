import { expect, it } from 'vitest';
import { localNetworkAddress } from './support/network';

it.each([
  [{ lo: '127.0.0.1', docker0: '172.17.0.1', eth0: '10.0.0.4', wlan0: '192.168.1.20' }, '192.168.1.20'],
  [{ vboxnet0: '192.168.56.1', utun3: '10.8.0.2', en0: '172.20.10.2' }, '172.20.10.2'],
  [{ lo: '127.0.0.1', eth0: '203.0.113.7', docker0: '172.17.0.1' }, undefined],
])('of %o, offers %s to a phone', (addresses, chosen) => {
  const interfaces = Object.entries(addresses).map(([name, address]) => [name, [{ address }]]);
  expect(localNetworkAddress(Object.fromEntries(interfaces))).toBe(chosen);
});
