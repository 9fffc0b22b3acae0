import type { ChildProcess } from 'node:child_process';
import pLimit from 'p-limit';
import { forkWorker } from '../platform/paths';
import { withoutText, type Extraction, type FileToRead } from './read';

export interface Caps {
  timeMs: number;
  memoryBytes: number;
}

interface Answer {
  extraction: Extraction;
  usedBytes: number;
}

const CAPS: Caps = { timeMs: 30_000, memoryBytes: 768 * 1024 * 1024 };
const IDLE_MS = 30_000;

const twoAtOnce = pLimit(2);
/** Readers that wait for another file, each with the timer that ends it. */
const idle = new Map<ChildProcess, NodeJS.Timeout>();

function wake(reader: ChildProcess): ChildProcess {
  clearTimeout(idle.get(reader));
  idle.delete(reader);
  return reader;
}

function startReader({ memoryBytes }: Caps): ChildProcess {
  const reader = forkWorker(new URL('./reader.worker.ts', import.meta.url), [String(memoryBytes)]);
  reader.once('exit', () => wake(reader));
  reader.unref();
  reader.channel?.unref();
  return reader;
}

/** Resolves without an answer if the reader passed a cap. */
function ask(reader: ChildProcess, file: FileToRead, { timeMs }: Caps): Promise<Answer | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reader.kill('SIGKILL'), timeMs);
    const stopListening = (): void => {
      clearTimeout(timer);
      reader.off('message', onAnswer).off('exit', onExit).off('error', onError);
    };
    function onAnswer(answer?: Answer): void {
      stopListening();
      resolve(answer);
    }
    function onError(error: Error): void {
      stopListening();
      reject(error);
    }
    const onExit = (): void => onAnswer();
    reader.on('message', onAnswer).on('exit', onExit).on('error', onError).send(file);
  });
}

/**
 * Reads a file's text in another process, so that no file can stall the server or use up its memory.
 * A file that cannot be read is no error: the result says why.
 */
export function extractText(file: FileToRead, caps = CAPS): Promise<Extraction> {
  return twoAtOnce(async () => {
    const isUsual = caps === CAPS;
    const [waiting] = isUsual ? idle.keys() : [];
    const reader = waiting ? wake(waiting) : startReader(caps);
    const answer = await ask(reader, file, caps);
    if (!answer) return withoutText('too_complex');

    // What one file left behind must not count against the next.
    if (!isUsual || answer.usedBytes > caps.memoryBytes / 3) reader.kill();
    else idle.set(reader, setTimeout(() => wake(reader).kill(), IDLE_MS).unref());
    return answer.extraction;
  });
}
