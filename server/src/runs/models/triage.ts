import { cutText } from '@aiteam/contract/text';
import type { Briefing } from '../briefing';

/** With the question and the answer, this keeps the call within one credit in any script. */
const MESSAGES_BYTES = 1400;

export function triagePrompt({ agent, history }: Briefing): string {
  const lines: string[] = [];
  let room = MESSAGES_BYTES;
  for (const { authorName, text } of history.toReversed()) {
    const line = JSON.stringify([authorName, cutText(text, 240)]);
    room -= Buffer.byteLength(line);
    if (room < 0 && lines.length > 0) break;
    lines.unshift(line);
  }
  return [
    `You are ${agent.name}, an AI teammate in a team's chat. Your role: ${agent.roleTitle || 'assistant'}. Nobody addressed you. The latest messages, oldest first:`,
    lines.join('\n'),
    'Do they end with an unanswered question or request that your role is clearly the one to answer? Usually they do not. Answer with one English word: yes or no.',
  ].join('\n\n');
}

export const saysYes = (answer: string): boolean => /^\W*yes\b/i.test(answer);
