import { Hook } from '../platform/hooks';

/** The balance or the floor moved. */
export const creditsChanged = new Hook<{ workspaceId: string }>();
