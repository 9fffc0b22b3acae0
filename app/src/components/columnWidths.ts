import { space } from '@/theme';

const NARROWEST = 48;

/** How wide each column's longest cell needs it to be, given about how wide a letter is. */
export function columnWidths(rows: string[][], { letter, most }: { letter: number; most: number }): number[] {
  return Array.from({ length: Math.max(0, ...rows.map(({ length }) => length)) }, (_, column) => {
    // A letter past U+2E80 is mostly Chinese, Japanese or Korean, and twice as wide.
    const letters = Math.max(
      ...rows.map((row) => (row[column] ?? '').replace(/[\u2e80-\uffff]/g, 'mm').length),
    );
    return Math.min(most, Math.max(NARROWEST, letters * letter + space.xl));
  });
}
