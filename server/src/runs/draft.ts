import { limits } from '@aiteam/contract/limits';
import { cutText } from '@aiteam/contract/text';
import { and, eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { SECOND, type Cancel } from '../platform/clock';
import { inBackground, type Context } from '../platform/context';
import { isVisibleTask } from '../tasks/policy';
import { tasks } from '../tasks/tables';
import { publishDraft } from './lifecycle';
import type { Words } from './models/model';
import type { Session } from './steps';
import { mayPostAtHome } from './tools/reply';

const LEAST_GAP_MS = 100;
/** Each packet holds the whole text, so that nobody needs to catch up. Longer texts therefore go less often. */
const CHARACTERS_PER_MS = 20;
const RECHECK_MS = 2 * SECOND;

/** One at a time, so that a person's query never queues behind those of a hundred runs. */
const inTurn = pLimit(1);

/** Shows a reply while it is written, for as long as the agent could post it. */
export class Draft {
  private words: Words | undefined;
  private shown = '';
  private cancelFlush: Cancel | undefined;
  private flushedAt = 0;
  private permission = { granted: false, until: 0 };

  constructor(
    private readonly ctx: Context,
    private readonly session: Session,
    private readonly audience: string,
  ) {}

  readonly update = (words: Words): void => {
    this.words = words;
    const { clock } = this.ctx;
    const gap = Math.max(LEAST_GAP_MS, this.shown.length / CHARACTERS_PER_MS);
    this.cancelFlush ??= clock.after(Math.max(LEAST_GAP_MS, this.flushedAt + gap - clock.now()), () => {
      this.cancelFlush = undefined;
      inBackground(this.ctx, 'Streaming a reply', this.flush());
    });
  };

  /** Sends no more of this text. What is shown stays until its message lands, or until `clear`. */
  freeze(): void {
    this.words = undefined;
    this.cancelFlush?.();
    this.cancelFlush = undefined;
  }

  clear(): void {
    this.freeze();
    this.show('');
  }

  private show(text: string): void {
    if (text !== this.shown) publishDraft(this.ctx, this.session.scope.run, this.audience, text);
    this.shown = text;
  }

  private async flush(): Promise<void> {
    const now = (this.flushedAt = this.ctx.clock.now());
    if (now >= this.permission.until) {
      this.permission.until = Infinity;
      const granted = await inTurn(() => this.mayShow()).catch(() => false);
      this.permission = { granted, until: this.ctx.clock.now() + RECHECK_MS };
    }
    const text = this.permission.granted ? await this.words?.() : '';
    if (this.words && !this.session.control.signal.aborted)
      this.show(cutText(text ?? '', limits.messageText));
  }

  private async mayShow(): Promise<boolean> {
    const { ctx } = this;
    const { scope } = this.session;
    const { run, actor } = scope;
    if (!run.taskId) return mayPostAtHome(ctx, scope);
    const [task] = await ctx.db
      .select({ channelId: tasks.channelId })
      .from(tasks)
      .where(and(eq(tasks.id, run.taskId), isVisibleTask(actor, run.workspaceId)));
    return task?.channelId === run.channelId;
  }
}
