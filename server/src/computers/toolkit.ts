import { win32 } from 'node:path';
import { Command, ComputerFileText, ComputerPath, type ComputerAction } from '@aiteam/contract/approvals';
import type { SkillFile } from '@aiteam/contract/connector';
import { limits } from '@aiteam/contract/limits';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { wordsIn } from '../catalog/words';
import type { Context } from '../platform/context';
import { AppError } from '../platform/errors';
import type { Briefing } from '../runs/briefing';
import type { Toolkit } from '../runs/toolkit';
import { replyTool } from '../runs/tools/reply';
import { tool, type Step, type Tool } from '../runs/tools/tool';
import { skillFilesToSend } from './skill-files';
import { checkComputer, workOnComputer } from './steps';
import { computers } from './tables';

const NO_COMPUTER = 'You have no computer to work on. If a request needs one, say that it is unavailable.';

const PARTLY_READ =
  'You have seen only the start of this file, so replacing it would lose the rest. Change it with a command';

/** The same for every spelling of a path, on any system. */
const pathKey = (path: string): string => win32.normalize(path).toLowerCase();

function toolsFor(briefing: Briefing): Tool[] {
  const partlyRead = new Set<string>();
  let hasSaidUnavailable = false;

  /** The server says it in the agent's name, so that people hear it whatever the model does next. */
  async function sayUnavailable(step: Step): Promise<void> {
    if (hasSaidUnavailable) return;
    const text = wordsIn(briefing.language)('computers.unavailable');
    await step.commit((ctx) => replyTool.run(ctx, briefing, { text } as never, step));
    hasSaidUnavailable = true;
  }

  async function attempt(ctx: Context, step: Step, action: ComputerAction, skillFiles: SkillFile[] = []) {
    try {
      return await workOnComputer(ctx, briefing, step, { action, skillFiles });
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'computer_unavailable') throw error;
      await sayUnavailable(step);
      throw new AppError(error.code, `${error.message}. You have already replied to say so`, {
        ...error.details,
        replied: true,
      });
    }
  }

  return [
    tool({
      name: 'computer_list',
      description: 'List a folder on the linked computer. "." is the top.',
      input: z.object({ path: ComputerPath.nullish() }),
      effect: 'read',
      slow: true,
      run: (ctx, _scope, { path }, step) => attempt(ctx, step, { kind: 'list', path: path ?? '.' }),
    }),
    tool({
      name: 'computer_read',
      description: 'Read a text file on the linked computer.',
      input: z.object({ path: ComputerPath }),
      effect: 'read',
      slow: true,
      async run(ctx, _scope, { path }, step) {
        const output = await attempt(ctx, step, { kind: 'read', path });
        if (output.truncated) partlyRead.add(pathKey(path));
        else partlyRead.delete(pathKey(path));
        return output;
      },
      onCutShort: ({ path }) => void partlyRead.add(pathKey(path)),
    }),
    tool({
      name: 'computer_write',
      description: 'Create or replace a whole text file on the linked computer.',
      input: z.object({ path: ComputerPath, content: ComputerFileText }),
      effect: 'write',
      slow: true,
      async run(ctx, _scope, file, step) {
        if (partlyRead.has(pathKey(file.path))) throw new AppError('computer_refused', PARTLY_READ);
        return attempt(ctx, step, { kind: 'write', ...file });
      },
    }),
    tool({
      name: 'computer_run',
      description:
        `Run a shell command in the linked folder, for at most ${limits.commandMinutes} minutes. To run a script ` +
        "of one of your skills, name the skill: the environment variable SKILL_DIR is then that skill's folder.",
      input: z.object({ command: Command, skill: z.string().nullish() }),
      effect: 'write',
      slow: true,
      async run(ctx, { actor }, { command, skill }, step) {
        const files = skill ? await skillFilesToSend(ctx, actor.id, skill) : [];
        return attempt(ctx, step, { kind: 'run', command, skill: skill || null }, files);
      },
    }),
  ];
}

export const computersToolkit: Toolkit = async (ctx, briefing) => {
  const { canUseComputer, computerId } = briefing.agent;
  const tools = toolsFor(briefing).map((each) => ({ ...each, inTrial: checkComputer }));
  const [computer] =
    canUseComputer && computerId
      ? await ctx.db.select().from(computers).where(eq(computers.id, computerId))
      : [];
  if (!computer) return { withheld: tools, sections: [{ stable: true, text: NO_COMPUTER }] };

  const shell = computer.system === 'Windows' ? 'cmd.exe' : '/bin/sh';
  const text =
    `You may work in one folder of a linked ${computer.system} computer, whose shell is ${shell}. Paths are ` +
    'relative to that folder. Its owner sees what you do there, and is asked first when that is needed.';
  return { tools, sections: [{ stable: true, text }] };
};
