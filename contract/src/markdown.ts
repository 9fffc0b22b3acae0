import MarkdownIt, { type StateCore, type Token } from 'markdown-it';
import cjkFriendly from 'markdown-it-cjk-friendly';
import { limits } from './limits';
import { mentionSites, nameKey, type MentionSite } from './mentions';
import type { MentionLabel } from './messages';

export type { Token };

/** Picks the reading of a site that names a member, if one does. */
type ResolveMention = (readings: MentionSite['readings']) => MentionLabel | undefined;

// Images stay off: loading one would send what its address holds to a stranger's host.
const parser = new MarkdownIt({ linkify: true, breaks: true }).disable(['image', 'lheading', 'reference']);
// CommonMark wants a space beside `**「…」**`, and Chinese, Japanese and Korean write none.
parser.use(cjkFriendly);
parser.core.ruler.push('mention', markMentions);

// These endings are also countries' domains, so `notes.md` would link to a stranger's site.
const FILE_NAME = /^(?!www\.)[^/:@]+\.(md|py|sh|rs)$/i;
// Chinese and Japanese put no space after an address, so their punctuation has to end it.
const spaced = (text: string): string => text.replace(/[、。「-】！（），：；？]/g, ' ');
const findLinkAtStart = parser.linkify.matchAtStart.bind(parser.linkify);
parser.linkify.matchAtStart = (text) => findLinkAtStart(spaced(text));
const findLinks = parser.linkify.match.bind(parser.linkify);
parser.linkify.match = (text) => (findLinks(spaced(text)) ?? []).filter(({ raw }) => !FILE_NAME.test(raw));

function markMentions(state: StateCore): void {
  const { resolve } = state.env as { resolve: ResolveMention };
  let sitesLeft: number = limits.mentionsPerMessage;

  const token = (type: 'text' | 'mention', content: string): Token =>
    Object.assign(new state.Token(type, '', 0), { content });

  function* split({ content }: Token): Generator<Token> {
    let done = 0;
    for (const { start, readings } of mentionSites(content)) {
      if (sitesLeft-- <= 0) break;
      const mention = start >= done ? resolve(readings) : undefined;
      if (!mention) continue;
      if (start > done) yield token('text', content.slice(done, start));
      const marked = token('mention', mention.label);
      marked.attrSet('memberId', mention.memberId);
      yield marked;
      done = start + 1 + mention.label.length;
    }
    if (done < content.length) yield token('text', content.slice(done));
  }

  for (const block of state.tokens) {
    let inLink = false;
    block.children &&= block.children.flatMap((child) => {
      if (child.type.startsWith('link_')) inLink = child.type === 'link_open';
      return child.type === 'text' && !inLink && sitesLeft > 0 ? [...split(child)] : [child];
    });
  }
}

function parse(
  text: string,
  memberIdByKey: ReadonlyMap<string, string>,
  found: MentionLabel[] = [],
): Token[] {
  const resolve: ResolveMention = (readings) => {
    for (const { key, label } of readings) {
      const memberId = memberIdByKey.get(key);
      if (!memberId) continue;
      found.push({ memberId, label });
      return { memberId, label };
    }
    return undefined;
  };
  return parser.parse(text, { resolve });
}

/** A message as markdown-it tokens. A mention is a `mention` token whose `memberId` attribute says who. */
export function parseMessage(text: string, mentionLabels: readonly MentionLabel[] = []): Token[] {
  return parse(text, new Map(mentionLabels.map(({ label, memberId }) => [nameKey(label), memberId])));
}

/** The name keys that a text could be mentioning, so that only those members need looking up. */
export function possibleMentionKeys(text: string): string[] {
  if (!/[@＠]/.test(text)) return [];
  const keys = new Set<string>();
  const resolve: ResolveMention = (readings) => void readings.forEach(({ key }) => keys.add(key));
  parser.parse(text, { resolve });
  return [...keys];
}

/** The mentions that `parseMessage` will show, each once. */
export function findMentions(text: string, memberIdByKey: ReadonlyMap<string, string>): MentionLabel[] {
  const found: MentionLabel[] = [];
  parse(text, memberIdByKey, found);
  return [...new Map(found.map((mention) => [nameKey(mention.label), mention])).values()];
}

const MAY_HOLD_MARKUP = /[*_~`#>[<|\\&]|^\s*[-+]/m;

function plainPieces({ type, content, children, info, markup }: Token): string {
  if (children) return children.map(plainPieces).join('');
  if (type === 'list_item_open') return info ? `${info}${markup} ` : '• ';
  if (type === 'softbreak' || type === 'hardbreak') return ' ';
  return content;
}

/** What a message reads as, on one line and without its Markdown, for quotes, snippets and alerts. */
export function plainText(text: string): string {
  const shown = MAY_HOLD_MARKUP.test(text) ? parseMessage(text).map(plainPieces).join(' ') : text;
  return shown.replace(/\s+/g, ' ').trim();
}
