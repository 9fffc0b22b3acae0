import { limits } from '@aiteam/contract/limits';
import { cutText, foldText } from '@aiteam/contract/text';
import { wordsIn } from '../../catalog/words';
import { groupBy, unique } from '../../platform/lists';
import type { Briefing } from '../briefing';
import type { MessageView } from '../tools/views';
import { estimateTokens, type Model, type ModelCall, type ToolCall, type ToolResult } from './model';

const MOST_KEYWORDS = 3;
const MOST_PASSAGES = 3;
const segmenter = new Intl.Segmenter(undefined, { granularity: 'word' });

/** The longest words first, as they are likeliest to name the subject. Length in bytes is fair to dense scripts. */
function keywordsOf(text: string): string[] {
  const words = [...segmenter.segment(foldText(cutText(text, 2000).replace(/@\S+/g, '')))]
    .filter(({ isWordLike, segment }) => isWordLike && Buffer.byteLength(segment) > 4)
    .map(({ segment }) => cutText(segment, limits.searchQuery));
  return unique(words).sort((a, b) => b.length - a.length);
}

/** Quoted words must not mention anyone afresh. */
const unmention = (text: string): string => text.replaceAll('@', '@\u2060').replace(/\s+/g, ' ');

function fittingSkill({ skills }: Briefing, keywords: string[]): string | undefined {
  return skills
    .map(({ name, description }) => ({
      name,
      score: keywordsOf(`${name} ${description}`).filter((word) => keywords.includes(word)).length,
    }))
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score)[0]?.name;
}

/** The messages that most of the searches found. */
function bestPassages(results: ToolResult[]): MessageView[] {
  const hits = results.flatMap(({ call, output, refused }) =>
    call.name === 'search_messages' && !refused ? (output as MessageView[]) : [],
  );
  return [...groupBy(hits, ({ id }) => id).values()]
    .sort((a, b) => b.length - a.length)
    .slice(0, MOST_PASSAGES)
    .flatMap((same) => same.slice(0, 1));
}

function answer(briefing: Briefing, keywords: string[], results: ToolResult[]): string {
  const t = wordsIn(briefing.language);
  const claim = results.find(({ call }) => call.name === 'claim_task');
  const skill = fittingSkill(briefing, keywords);
  const passages = bestPassages(results).map(({ text, authorName, channelId }) => {
    const channel = briefing.channels.find(({ id }) => id === channelId)?.name;
    const source = t(channel ? 'responder.sourceInChannel' : 'responder.source', {
      author: unmention(authorName),
      channel: channel ?? '',
    });
    return `> ${unmention(text)}\n\n${source}`;
  });
  return [
    claim &&
      t(claim.refused ? 'responder.cannotClaim' : 'responder.claimed', {
        title: unmention(briefing.task?.title ?? ''),
      }),
    t(briefing.task ? 'responder.taskNeedsModel' : 'responder.answerNeedsModel'),
    skill && t('responder.skill', { skill: t(`skills.${skill}.title`) }),
    passages.length > 0 && t('responder.found'),
    ...passages,
  ]
    .filter(Boolean)
    .join('\n\n');
}

function turn(text: string, calls: Omit<ToolCall, 'id'>[] = []): ModelCall {
  const tokens = estimateTokens([text, calls]);
  const numbered = calls.map((call, index) => ({ ...call, id: String(index) }));
  return {
    inputTokens: 0,
    mostTokens: tokens,
    send: () => Promise.resolve({ text, calls: numbered, tokens }),
  };
}

/** Stands where a model would when none is connected: it claims, searches and quotes, and says that this is all. */
export function responder(briefing: Briefing): Model {
  const { task, message, run } = briefing;
  const keywords = keywordsOf(task ? `${task.title} ${task.description ?? ''}` : (message?.text ?? ''));
  const calls = [
    ...(task && run.trigger === 'assignment' ? [{ name: 'claim_task', input: { taskId: task.id } }] : []),
    ...keywords.slice(0, MOST_KEYWORDS).map((query) => ({ name: 'search_messages', input: { query } })),
  ];
  return {
    triage: () => turn('no'),
    next: (results) =>
      results.length < calls.length ? turn('', calls) : turn(answer(briefing, keywords, results)),
  };
}
