import { Hook } from '../platform/hooks';

/** One of the agent's runs started or ended. The agent may since have been deleted. */
export const agentActivityChanged = new Hook<{ agentId: string; workspaceId: string }>();

/** Runs were queued or cancelled, so the worker has something to do. */
export const runsChanged = new Hook<{ cancelledIds: string[] }>();
