import { wordsIn } from '../../catalog/words';
import { commonest } from '../../platform/lists';
import type { Briefing } from '../briefing';
import type { Offer } from '../toolkit';
import type { MessageView } from '../tools/views';
import { keywordsOf, unmention } from './keywords';
import { estimateTokens, type Model, type ModelCall, type ToolCall, type ToolResult } from './model';

const MOST_KEYWORDS = 3;
const MOST_PASSAGES = 3;

/** The messages that most of the searches found. */
function bestPassages(results: ToolResult[]): MessageView[] {
  const hits = results.flatMap(({ call, output, refused }) =>
    call.name === 'search_messages' && !refused ? (output as MessageView[]) : [],
  );
  return commonest(hits, ({ id }) => id, MOST_PASSAGES);
}

function answer(briefing: Briefing, said: string[], results: ToolResult[]): string {
  const t = wordsIn(briefing.language);
  const claim = results.find(({ call }) => call.name === 'claim_task');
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
    ...said,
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
    tokensSoFar: () => 0,
    mostTokens: tokens,
    send: () => Promise.resolve({ text, calls: numbered, tokens }),
  };
}

/** Stands where a model would when none is connected: it claims, searches and quotes, and says that this is all. */
export function responder(briefing: Briefing, offers: Offer[]): Model {
  const { task, request, run } = briefing;
  const keywords = keywordsOf(request);
  const parts = offers.flatMap((offer) => offer.responder?.(keywords) ?? []);
  const calls = [
    ...(task && run.trigger === 'assignment' ? [{ name: 'claim_task', input: { taskId: task.id } }] : []),
    ...keywords.slice(0, MOST_KEYWORDS).map((query) => ({ name: 'search_messages', input: { query } })),
    ...parts.flatMap((part) => part.calls ?? []),
  ];
  return {
    triage: () => turn('no'),
    next: (results) =>
      results.length < calls.length
        ? turn('', calls)
        : turn(
            answer(
              briefing,
              parts.flatMap((part) => part.say(results)),
              results,
            ),
          ),
  };
}
