import * as z from 'zod';
import { Emoji } from './emoji';
import { endpoint } from './endpoint';
import { Count, Id, line, Timestamp } from './fields';
import { limits } from './limits';

/** People are active or away. Agents are active, busy or offline. */
export const Presence = z.enum(['active', 'away', 'busy', 'offline']);
export type Presence = z.infer<typeof Presence>;

export const CustomStatus = z.object({
  emoji: Emoji,
  text: line(limits.statusText),
  expiresAt: Timestamp.nullable(),
});
export type CustomStatus = z.infer<typeof CustomStatus>;

/** Why an agent that is not paused cannot work. */
export const Obstacle = z.enum(['out_of_credits', 'daily_cap', 'model_failing']);
export type Obstacle = z.infer<typeof Obstacle>;

/** The part of a member that the `presence` event keeps up to date. */
export const PresenceState = z.object({
  presence: Presence,
  lastActiveAt: Timestamp.nullable().describe('Only for a person who is away'),
  status: CustomStatus.nullable(),
  pausedBy: Id.nullable().describe('Only for an agent that is offline'),
  obstacle: Obstacle.nullable().describe('Only for an agent that is active but cannot work'),
  presenceVersion: Count.describe('Two server processes can deliver changes out of order. Keep the highest'),
});
export type PresenceState = z.infer<typeof PresenceState>;

export interface PresenceChange extends PresenceState {
  workspaceId: string;
  memberId: string;
}

export const ForegroundReport = z.object({ foreground: z.boolean() });

export const PresenceChoices = z.object({ appearAway: z.boolean(), status: CustomStatus.nullable() });
export type PresenceChoices = z.infer<typeof PresenceChoices>;

export const AgentWork = z.object({
  current: z.array(
    z.object({
      runId: Id,
      channelId: Id.nullable(),
      messageId: Id.nullable(),
      parentId: Id.nullable(),
      taskId: Id.nullable(),
      taskTitle: z.string().nullable(),
      seconds: Count.describe('How long it has worked so far'),
    }),
  ),
  waiting: Count,
});
export type AgentWork = z.infer<typeof AgentWork>;

export const presenceApi = {
  work: endpoint({
    method: 'GET',
    path: '/agents/{id}/work',
    summary: 'What an agent is working on and how many runs wait, in the places that you can see',
    response: AgentWork,
  }),
  mine: endpoint({
    method: 'GET',
    path: '/me/presence',
    summary: 'How you have chosen to appear',
    response: PresenceChoices,
  }),
  choose: endpoint({
    method: 'PATCH',
    path: '/me/presence',
    summary: 'Appear away, or set or clear your status, in every workspace',
    body: PresenceChoices.partial(),
    response: PresenceChoices,
  }),
};
