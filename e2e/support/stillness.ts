/** Resolves once nothing has moved, changed or been loading for a few frames. Runs in the page. */
export async function stillness(): Promise<void> {
  let stillFrames = 0;
  const observer = new MutationObserver(() => (stillFrames = 0));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
  while (stillFrames++ < 4) {
    await new Promise(requestAnimationFrame);
    const isMoving = document
      .getAnimations()
      .some(({ playState, effect }) => playState === 'running' && effect?.getTiming().iterations === 1);
    if (isMoving || document.fonts.status === 'loading') stillFrames = 0;
  }
  observer.disconnect();
}
