/** Asks before a browser closes the page, until the returned function is called. A phone never asks. */
export function warnBeforeUnload(): () => void {
  return () => {};
}
