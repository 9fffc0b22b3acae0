const THIS_MACHINE = /^(localhost|.+\.localhost|127\.\d+\.\d+\.\d+|0\.0\.0\.0|\[::1?\])$/i;

/** Whether an address leads to the machine that it is opened on. */
export const isLoopbackUrl = (address: string): boolean =>
  THIS_MACHINE.test(URL.parse(address)?.hostname ?? '');
