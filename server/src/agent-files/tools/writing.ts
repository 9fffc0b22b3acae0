import { FileName } from '@aiteam/contract/agent-files';
import { text } from '@aiteam/contract/fields';
import { limits } from '@aiteam/contract/limits';
import * as z from 'zod';
import { tool, type Tool } from '../../runs/tools/tool';
import { writeText, type Writing } from '../editing';
import { MEMORY, nameKeyOf } from '../names';
import { refTo, type KnownVersions } from './reading';

export const writeTool = (known: KnownVersions): Tool =>
  tool({
    name: 'write_file',
    description:
      'Write a text file of yours. To change one, append to it, give the exact passage that text replaces, or read a short one with raw and write it whole.',
    input: z.object({
      name: FileName,
      text: text(limits.editableText),
      append: z.boolean().nullish(),
      replaces: z.string().nullish(),
    }),
    effect: 'write',
    once: true,
    slow: true,
    async run(ctx, { actor }, { name, text, append, replaces }, step) {
      const base = known.get(nameKeyOf(name));
      function writing(): Writing {
        if (replaces) return { mode: 'swap', passage: replaces, text };
        if (append) return { mode: 'append', text };
        return base ? { mode: 'overwrite', base, text } : { mode: 'create', text };
      }
      const target = { kind: 'file', fileName: name, commit: step.commit.bind(step) } as const;
      const file = await writeText(ctx, actor, actor.id, target, writing());
      // If someone else saved in between, the run has not seen their change and must go on merging with it.
      if (file.version === 1 || file.version - 1 === base?.version) known.set(nameKeyOf(name), file);
      step.note(refTo(file));
      return { name: file.fileName, version: file.version, onlyInThisConversation: file.homeId !== null };
    },
  });

export const rememberTool = tool({
  name: 'remember',
  description:
    'Add a short, lasting fact to your memory. To correct or forget one, give the exact passage that text replaces.',
  input: z.object({ text: text(limits.memoryText), replaces: z.string().nullish() }),
  effect: 'write',
  once: true,
  slow: true,
  async run(ctx, { actor }, { text, replaces }, step) {
    const writing: Writing = replaces ? { mode: 'swap', passage: replaces, text } : { mode: 'append', text };
    const memory = await writeText(
      ctx,
      actor,
      actor.id,
      { ...MEMORY, commit: step.commit.bind(step) },
      writing,
    );
    step.note(refTo(memory));
    return { onlyInThisConversation: memory.homeId !== null };
  },
});
