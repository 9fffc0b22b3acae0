import type { RunRef } from '@aiteam/contract/runs';
import type { Context } from '../platform/context';
import type { Briefing } from './briefing';
import type { ToolCall, ToolResult } from './models/model';
import type { Tool } from './tools/tool';

export interface PromptSection {
  /** Cut when it outgrows its share of the context budget. A function is told its room, in characters. */
  text: string | ((room: number) => string);
  /** True when it depends on the agent alone. It then goes in the part that an endpoint can cache. */
  stable: boolean;
  /** What it draws on, for the run's log. */
  refs?: RunRef[];
}

/** A domain's part in the built-in responder's answer. */
export interface ResponderPart {
  calls?: Omit<ToolCall, 'id'>[];
  /** Paragraphs of Markdown, given what came of all the calls. */
  say(results: ToolResult[]): string[];
}

export interface Offer {
  tools?: Tool[];
  /** Tools that the model is not told of. Calling one anyway meets the tool's own refusal. */
  withheld?: Tool[];
  sections?: PromptSection[];
  /** Asked only when no model is connected. `keywords` are the request's folded words, longest first. */
  responder?(keywords: string[]): ResponderPart;
}

/**
 * What a domain adds to a run, asked once as it begins, outside a transaction. Permissions can change
 * mid-run, so each tool still checks its own. `server/src/modules.ts` lists the toolkits.
 */
export type Toolkit = (ctx: Context, briefing: Briefing) => Promise<Offer>;
