import { plainText } from '@aiteam/contract/markdown';
import { TaskStatus } from '@aiteam/contract/tasks';
import * as z from 'zod';

const Words = z.string().optional().catch(undefined);
const Shown = z.object({
  text: Words,
  query: Words,
  command: Words,
  path: Words,
  emoji: Words,
  status: TaskStatus.optional().catch(undefined),
});

/** The part of a step's input that means something to a person. The ids in it are shown as the step's links. */
export function readStepInput(input: string): { words?: string; status?: TaskStatus } {
  try {
    const { text, query, command, path, emoji, status } = Shown.parse(JSON.parse(input));
    return { words: text ? plainText(text) : (query ?? command ?? path ?? emoji), status };
  } catch {
    // A model can send anything, and the log cuts what is very long.
    return {};
  }
}
