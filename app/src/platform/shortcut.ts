/** Listens for Ctrl or Cmd with a letter, until the returned function is called. A phone has no such keys. */
export const onShortcut: (letter: string, listener: () => void) => () => void = () => () => {};
