import { createInterface, type Interface } from 'node:readline';
import { printError } from './print';
import { Refusal } from './refusal';

/** Asks for what no flag has given. It touches the terminal only once there is something to ask. */
export class Questions {
  private open?: { terminal: Interface; lines: AsyncIterator<string> };

  /** `read` checks an answer. A wrong one is asked for again, but a wrong flag is final. */
  async ask<T>(
    question: string,
    flag: { name: string; value: string | undefined },
    read: (typed: string) => T | Promise<T>,
  ): Promise<T> {
    if (flag.value !== undefined) return read(flag.value);
    for (;;) {
      const typed = await this.nextLine(`${question}: `);
      if (typed === undefined) throw new Refusal(`No answer was given. In a script, pass ${flag.name}.`);
      try {
        return await read(typed);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        printError(error.message);
      }
    }
  }

  close(): void {
    this.open?.terminal.close();
  }

  private async nextLine(prompt: string): Promise<string | undefined> {
    if (!this.open) {
      // The terminal edits the line itself, so that Ctrl+C and piped answers behave as they do everywhere.
      const terminal = createInterface({ input: process.stdin, terminal: false });
      this.open = { terminal, lines: terminal[Symbol.asyncIterator]() };
    }
    process.stdout.write(prompt);
    const line = await this.open.lines.next();
    return line.done ? undefined : line.value;
  }
}
