import { compile, type FormatCallback } from 'html-to-text';

const CELL_EDGE = '\ue000';

/** One line a row, so that a value stays beside what it belongs to. */
const row: FormatCallback = ({ children }, walk, builder) => {
  builder.openBlock({ leadingLineBreaks: 1 });
  builder.addInline(CELL_EDGE);
  for (const cell of children.filter(({ type }) => type === 'tag')) {
    walk([cell], builder);
    builder.addInline(CELL_EDGE);
  }
  builder.closeBlock({
    trailingLineBreaks: 1,
    blockTransform: (cells) =>
      cells
        .split(CELL_EDGE)
        .slice(1, -1)
        .map((cell) => cell.replace(/\s+/g, ' ').trim())
        .join(' | '),
  });
};

export const htmlToText: (html: string) => string = compile({
  wordwrap: false,
  formatters: { row },
  selectors: [
    { selector: 'tr', format: 'row' },
    { selector: 'img', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    ...['dt', 'dd'].map((selector) => ({ selector, format: 'block' })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: { uppercase: false } })),
  ],
});
