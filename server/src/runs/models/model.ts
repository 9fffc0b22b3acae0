import type { RunFailure, RunState } from '@aiteam/contract/runs';

export interface ToolCall {
  id: string;
  name: string;
  input: unknown;
}

export interface ToolResult {
  call: ToolCall;
  output: unknown;
  refused: boolean;
}

export interface Turn {
  text: string;
  calls: ToolCall[];
  tokens: number;
}

/** Gives the answer's words so far. It is a function because most of these are never shown. */
export type Words = () => Promise<string>;

/** One model call, sized before it is made so that credits can be held for it. */
export interface ModelCall {
  /** An estimate, which is billed when the call is abandoned. */
  tokensSoFar(): number;
  mostTokens: number;
  send(signal: AbortSignal, onWords?: (words: Words) => void): Promise<Turn>;
}

/** A model, for the length of one run. */
export interface Model {
  /** A small, tool-free question: has the agent anything to add? Only "yes" goes on. */
  triage(): ModelCall;
  /** The next turn, given what came of the last one's calls. */
  next(results: ToolResult[]): ModelCall;
}

/** Ends a run early, in a state that people are shown. */
export class RunEnded extends Error {
  constructor(
    readonly state: RunState,
    readonly failure: RunFailure | null = null,
  ) {
    super(failure ?? state);
  }
}

const BYTES_PER_TOKEN = 3;

export const estimateTokens = (content: unknown): number =>
  Math.ceil(Buffer.byteLength(JSON.stringify(content)) / BYTES_PER_TOKEN);
