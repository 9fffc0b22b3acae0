import type { Person } from '../platform/actor';
import { Hook } from '../platform/hooks';

export interface WorkspaceDeletion {
  workspaceId: string;
  actor: Person;
}

/** Runs while its rows still exist. They go by cascade, so listen only for what is not a row: files, rooms, work. */
export const workspaceDeleting = new Hook<WorkspaceDeletion>();
