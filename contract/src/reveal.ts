/** Controls, format and unassigned characters, every space but the plain one, and whatever draws as nothing. */
const HIDDEN = /(?! )[\p{C}\p{Z}\p{Default_Ignorable_Code_Point}\u2800]/gu;
const MARKS: Record<string, string> = { '\n': '↵', '\t': '⇥', '\r': '␍' };

const codeOf = (character: string): string =>
  `⟨U+${character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')}⟩`;

/** The text on one line, with a visible mark in place of each character that could hide or disguise a part of it. */
export const reveal = (text: string): string =>
  text.replace(HIDDEN, (character) => MARKS[character] ?? codeOf(character));

/** Like `reveal`, but lines still break, after their mark. */
export const revealLines = (text: string): string => text.split('\n').map(reveal).join(`${MARKS['\n']}\n`);
