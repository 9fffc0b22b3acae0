import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { limits } from '@aiteam/contract/limits';
import { execa } from 'execa';
import { errorCode, Refusal } from './refusal';

const IS_WINDOWS = process.platform === 'win32';
const DRAIN_MS = 1000;

interface Options {
  cwd: string;
  env?: Record<string, string>;
  signal: AbortSignal;
  timeLimitMs?: number;
}

export type CommandResult = {
  exitCode: number | null;
  timedOut: boolean;
  /** The end of what it wrote to both streams, where failures and summaries are. */
  output: string;
  truncated: boolean;
};

async function killWithChildren({ pid, exitCode }: ChildProcess): Promise<void> {
  if (pid === undefined) return;
  if (IS_WINDOWS) {
    // Once it has exited, its number may belong to another process. An absolute path, or the folder is searched first.
    const taskkill = `${process.env.SystemRoot}\\System32\\taskkill.exe`;
    if (exitCode === null) await execa(taskkill, ['/pid', String(pid), '/t', '/f'], { reject: false });
    return;
  }
  try {
    process.kill(-pid, 'SIGKILL');
  } catch (error) {
    // Nothing is left of the group. macOS says EPERM when only zombies are.
    if (errorCode(error) !== 'ESRCH' && errorCode(error) !== 'EPERM') throw error;
  }
}

/** Runs a command in the system's shell. What it started ends with it. */
export async function runInShell(
  command: string,
  { cwd, env, signal, timeLimitMs = limits.commandMinutes * 60_000 }: Options,
): Promise<CommandResult> {
  if (IS_WINDOWS && /[\r\n]/.test(command)) throw new Refusal('On Windows a command must be one line');
  signal.throwIfAborted();
  const child = spawn(command, {
    shell: true,
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
    // A process group of its own, to be killed as one, and no way to reach our terminal.
    detached: !IS_WINDOWS,
    windowsHide: true,
  });

  const result: CommandResult = { exitCode: null, timedOut: false, output: '', truncated: false };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk: string) => {
      result.truncated ||= result.output.length + chunk.length > limits.commandOutput;
      result.output = (result.output + chunk).slice(-limits.commandOutput);
    });
  }

  const stop = (): void => void killWithChildren(child);
  const deadline = setTimeout(() => {
    result.timedOut = true;
    stop();
  }, timeLimitMs);
  signal.addEventListener('abort', stop);
  const drained = new Promise((resolve) => child.once('close', resolve));
  try {
    await once(child, 'exit');
  } finally {
    clearTimeout(deadline);
    signal.removeEventListener('abort', stop);
  }

  await killWithChildren(child);
  // A process that left the group could hold the pipes open for ever.
  await Promise.race([drained, pause(DRAIN_MS, undefined, { ref: false })]);
  child.stdout.destroy();
  child.stderr.destroy();
  return { ...result, exitCode: child.exitCode, output: Buffer.from(result.output).toString() };
}
