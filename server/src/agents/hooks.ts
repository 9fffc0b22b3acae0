import type { Person } from '../platform/actor';
import { Hook } from '../platform/hooks';
import type { NamedAgent } from './policy';

export const agentCreated = new Hook<{ actor: Person; agent: NamedAgent }>();

/** Any change to its row or profile, pausing included. */
export const agentChanged = new Hook<{ actor: Person; agent: NamedAgent; before: NamedAgent }>();

/** It may now read a channel, or post there. Losing a channel is `seatRemoved`. */
export const channelGranted = new Hook<{
  actor: Person;
  agent: NamedAgent;
  channelId: string;
  access: 'read' | 'post';
}>();

/** Runs while its row still exists. */
export const agentDeleting = new Hook<{ actor: Person; agent: NamedAgent }>();

/** Runs once the copy exists. The actor manages both agents. */
export const agentDuplicated = new Hook<{ actor: Person; agent: NamedAgent; original: NamedAgent }>();
