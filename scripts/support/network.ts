import type { NetworkInterfaceInfo } from 'node:os';

/** Likeliest first: home and office Wi-Fi, then larger networks, then the range that containers also use. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];
const VIRTUAL = /^(docker|br-|bridge|veth|virbr|vmnet|vboxnet|u?tun|wg|vEthernet|VirtualBox|VMware)/;

/** This machine's address on the local network. A public address is never chosen. */
export function localNetworkAddress(
  interfaces: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>,
): string | undefined {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL.test(name))
    .flatMap(([, assigned = []]) => assigned.map(({ address }) => address));
  return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}
