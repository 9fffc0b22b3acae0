/** Fetches code ahead of need, and returns what calls that off. A phone already has all of the code. */
export function preloadLater(_preload: () => Promise<void>): () => void {
  return () => {};
}

/** Like `preloadLater`, for what someone who only looks should never fetch. */
export const preloadOnFirstUse = preloadLater;
