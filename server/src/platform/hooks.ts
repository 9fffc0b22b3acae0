import type { Context } from './context';

type Listen<Event> = (ctx: Context, event: Event) => Promise<void> | void;

export interface Listener {
  hook: object;
  listen: Listen<never>;
}

/** Lets a domain tell others what happened, inside its transaction, without knowing who they are. */
export class Hook<Event> {
  /** Makes a listener for a module's `listeners`. */
  on(listen: Listen<Event>): Listener {
    return { hook: this, listen };
  }

  async run(ctx: Context, event: Event): Promise<void> {
    for (const listen of ctx.listeners.get(this) ?? []) await listen(ctx, event as never);
  }
}
