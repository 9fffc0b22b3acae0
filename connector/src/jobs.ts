import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ComputerAction } from '@aiteam/contract/approvals';
import type { Job, JobResult, SkillFile } from '@aiteam/contract/connector';
import { isWithin, type Folder } from './folder';
import { printEvent } from './print';
import { errorCode, Refusal } from './refusal';
import { runInShell, type CommandResult } from './shell';

/** The system's own messages name the full path, which an agent has no need to know. */
const FAILURES: Record<string, string> = {
  ENOENT: 'There is no such file or folder',
  ENOTDIR: 'A part of that path is not a folder',
  EISDIR: 'That path is a folder',
  EACCES: 'The system does not permit it',
  EPERM: 'The system does not permit it',
  ENOSPC: 'The disk is full',
};

function describe(action: ComputerAction): string {
  if (action.kind !== 'run') return `${action.kind}s ${action.path}`;
  return `runs${action.skill ? `, with the skill ${action.skill}` : ''}: ${action.command}`;
}

function describeEnd({ timedOut, exitCode }: CommandResult): string {
  if (timedOut) return 'was stopped at the time limit';
  return exitCode === null ? 'was stopped' : `ended with code ${exitCode}`;
}

/** Puts a skill's files in a temporary folder for as long as its command runs. */
async function withSkill<T>(
  files: SkillFile[],
  use: (env: Record<string, string>) => Promise<T>,
): Promise<T> {
  if (files.length === 0) return use({});
  const folder = await mkdtemp(path.join(tmpdir(), 'aiteam-skill-'));
  try {
    for (const file of files) {
      const target = path.resolve(folder, file.path);
      if (!isWithin(folder, target)) throw new Refusal("A skill's file lies outside the skill");
      await mkdir(path.dirname(target), { recursive: true });
      await writeFile(target, Buffer.from(file.base64, 'base64'), { mode: 0o700 });
    }
    return await use({ SKILL_DIR: folder });
  } finally {
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}

async function perform(
  folder: Folder,
  { agentName, action, skillFiles }: Job,
  signal: AbortSignal,
): Promise<JobResult> {
  switch (action.kind) {
    case 'list':
      return { output: await folder.list(action.path) };
    case 'read':
      return { output: await folder.read(action.path) };
    case 'write':
      return { output: await folder.write(action.path, action.content) };
    case 'run': {
      const output = await withSkill(skillFiles, (env) =>
        runInShell(action.command, { cwd: folder.root, env, signal }),
      );
      printEvent(`The command of ${agentName} ${describeEnd(output)}`);
      return { output };
    }
  }
}

/** Does what an agent asked, and prints it. It never throws: a failure is a result. */
export async function doJob(folder: Folder, job: Job, signal: AbortSignal): Promise<JobResult> {
  printEvent(`${job.agentName} ${describe(job.action)}`);
  try {
    return await perform(folder, job, signal);
  } catch (error) {
    const code = errorCode(error) ?? 'unknown error';
    const refusal = error instanceof Refusal ? error.message : (FAILURES[code] ?? `It failed (${code})`);
    printEvent(`Not done: ${refusal}`);
    return { refusal };
  }
}
