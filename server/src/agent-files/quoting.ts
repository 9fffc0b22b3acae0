import type { Language } from '@aiteam/contract/languages';
import { cutText, shorten } from '@aiteam/contract/text';
import { wordsIn } from '../catalog/words';
import { commonest } from '../platform/lists';
import { unmention } from '../runs/models/keywords';
import type { ResponderPart } from '../runs/toolkit';
import { searchTool, type FoundPassage } from './tools/reading';

const MOST_KEYWORDS = 3;
const MOST_QUOTES = 3;
const QUOTE_LENGTH = 280;

/** A file's words stay words: they make no link, heading or emphasis in the answer. */
const literal = (text: string): string => unmention(text).replace(/[\\`*_[\]<>~]|^[#+-]/g, '\\$&');

/** How the built-in responder uses files: it quotes those that most of its searches find. */
export function quoteFiles(language: Language, keywords: string[]): ResponderPart {
  const words = keywords.slice(0, MOST_KEYWORDS);
  // A passage with the two best words is the likeliest answer, so that search goes first.
  const both = words
    .slice(0, 2)
    .map((word) => cutText(word, 64))
    .join(' ');
  const queries = words.length > 1 ? [both, ...words] : words;
  return {
    calls: queries.map((query) => ({ name: searchTool.name, input: { query } })),
    say(results) {
      const t = wordsIn(language);
      const passages = results
        .flatMap(({ call, output, refused }) =>
          call.name === searchTool.name && !refused ? (output as FoundPassage[]) : [],
        )
        .filter(({ quote }) => quote);
      const quotes = commonest(passages, ({ name }) => name, MOST_QUOTES).map(
        ({ name, quote }) =>
          `> ${literal(shorten(quote, QUOTE_LENGTH))}\n\n${t('responder.sourceFile', { file: literal(name) })}`,
      );
      return quotes.length > 0 ? [t('responder.foundInFiles'), ...quotes] : [];
    },
  };
}
