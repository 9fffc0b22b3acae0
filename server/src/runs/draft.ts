import { limits } from '@aiteam/contract/limits';
import { cutText } from '@aiteam/contract/text';
import { and, eq } from 'drizzle-orm';
import { SECOND, type Cancel } from '../platform/clock';
import { inBackground, type Context } from '../platform/context';
import { isVisibleTask } from '../tasks/policy';
import { tasks } from '../tasks/tables';
import { publishDraft } from './lifecycle';
import { RunEnded, type Words } from './models/model';
import type { Session } from './steps';
import { runs } from './tables';
import { mayPostAtHome } from './tools/reply';

const LEAST_GAP_MS = 100;
/** Each packet holds the whole text, so that nobody needs to catch up. Longer texts therefore go less often. */
const CHARACTERS_PER_MS = 20;
const RECHECK_MS = SECOND;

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
      this.permission.until = now + RECHECK_MS;
      this.permission.granted = await this.mayShow();
    }
    const text = this.permission.granted ? await this.words?.() : '';
    if (this.words && !this.session.control.signal.aborted)
      this.show(cutText(text ?? '', limits.messageText));
  }

  /** It also notices a Stop that reached another process. */
  private async mayShow(): Promise<boolean> {
    const { ctx } = this;
    const { scope, control } = this.session;
    const { run, actor } = scope;
    if (!(await ctx.db.$count(runs, and(eq(runs.id, run.id), eq(runs.state, 'working')))))
      control.end(new RunEnded('stopped'));
    if (!run.taskId) return mayPostAtHome(ctx, scope);
    const [task] = await ctx.db
      .select({ channelId: tasks.channelId })
      .from(tasks)
      .where(and(eq(tasks.id, run.taskId), isVisibleTask(actor, run.workspaceId)));
    return task?.channelId === run.channelId;
  }
}
