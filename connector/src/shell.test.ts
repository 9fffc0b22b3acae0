import { spawnSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import { limits } from '@aiteam/contract/limits';
import { expect, test } from 'vitest';
import { runInShell } from './shell';

const options = { cwd: tmpdir(), signal: new AbortController().signal };

test('it gives the exit code and both streams, and waits for no input', async () => {
  const { output, ...rest } = await runInShell('cat; echo out; echo err >&2; exit 3', options);
  expect(output.split('\n').sort()).toEqual(['', 'err', 'out']);
  expect(rest).toEqual({ exitCode: 3, timedOut: false, truncated: false });
});

test('only the end of a long output is kept', async () => {
  const { output, truncated } = await runInShell('seq 200000', options);
  expect([output.length, truncated]).toEqual([limits.commandOutput, true]);
  expect(output.endsWith('200000\n')).toBe(true);
});

test('the time limit stops a command that ignores a polite signal', async () => {
  const result = await runInShell('trap "" TERM; sleep 600', { ...options, timeLimitMs: 50 });
  expect(result).toMatchObject({ timedOut: true, exitCode: null });
});

test('what a command leaves in the background ends with it', async () => {
  const pid = (await runInShell('sleep 600 & echo $!', options)).output.trim();
  const state = () => spawnSync('ps', ['-o', 'stat=', '-p', pid], { encoding: 'utf8' }).stdout.trim();
  await expect.poll(state).toMatch(/^(Z|$)/);
});
