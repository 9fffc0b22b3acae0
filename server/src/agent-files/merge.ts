import { applyPatch, structuredPatch } from 'diff';

/** A rewrite of more lines than this is not worth merging, and would take long to compare. */
const MOST_CHANGED_LINES = 400;

function replay(base: string, changed: string, onto: string): string | false {
  const patch = structuredPatch('', '', base, changed, '', '', {
    context: 1,
    maxEditLength: MOST_CHANGED_LINES,
  });
  return patch !== undefined && applyPatch(onto, patch);
}

/**
 * Both edits of `base` in one text, or null if they touch. A patch lands wherever its lines match, which
 * among repeated lines can be the wrong place, so the merge stands only if both orders agree.
 */
export function mergeEdits(base: string, mine: string, theirs: string): string | null {
  if (mine === theirs || theirs === base) return mine;
  if (mine === base) return theirs;
  // Without a last line end, adding a line would count as changing the one before it.
  const ended = (text: string): string => `${text}\n`;
  const merged = replay(ended(base), ended(mine), ended(theirs));
  const isSound = merged !== false && merged === replay(ended(base), ended(theirs), ended(mine));
  return isSound ? merged.slice(0, -1) : null;
}
