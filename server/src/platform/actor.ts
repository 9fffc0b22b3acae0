import { forbidden, type AppError } from './errors';

export interface Person {
  type: 'person';
  id: string;
}

/** An agent, as it acts within one run. */
export interface AgentActor {
  type: 'agent';
  id: string;
  runId: string;
  /**
   * The private channel or DM that the run belongs to, or null when it began in the open.
   * A run reads no other private place, and a run with a private home writes nowhere else.
   */
  privateHomeId: string | null;
  /** True when the built-in responder writes its words. */
  withoutModel: boolean;
}

export type Actor = Person | AgentActor;

export const writesWithoutModel = (actor: Actor): boolean => actor.type === 'agent' && actor.withoutModel;

/** Why what the actor writes may not go to a channel, or with null to the whole workspace, if it may not. */
export function audienceRefusal(actor: Actor, channelId: string | null): AppError | undefined {
  const mayWrite =
    actor.type === 'person' || actor.privateHomeId === null || actor.privateHomeId === channelId;
  return mayWrite ? undefined : forbidden('A run that began in private may write only there');
}
