import { roleSync } from '@/screens/members/roleSync';
import { replyDrafts } from '@/screens/runs/replyDrafts';
import { taskSync } from '@/screens/tasks/taskSync';
import type { AccountService } from '@/state/account';
import { connection } from '@/state/connection';
import { departures } from '@/state/departures';
import { draftFiles, drafts } from '@/state/drafts';
import { freshness } from '@/state/freshness';
import { memberDirectory } from '@/state/members';
import { offlineCache } from '@/state/offlineCache';
import { presenceSync } from '@/state/presence';
import { outbox } from '@/state/outbox';
import { profileSync } from '@/state/profileSync';
import { unreadCounts } from '@/state/unread';
import { timelineCache } from '@/state/timelineCache';
import { timelineSync } from '@/state/timelines';
import { lastWorkspace } from '@/state/workspace';

/** Started in this order when someone signs in, and stopped in reverse. */
export const accountServices: AccountService[] = [
  offlineCache,
  lastWorkspace,
  freshness,
  profileSync,
  memberDirectory,
  roleSync,
  taskSync,
  presenceSync,
  unreadCounts,
  timelineSync,
  timelineCache,
  replyDrafts,
  outbox,
  drafts,
  draftFiles,
  departures,
  // Last, so that everything above is listening when it connects.
  connection,
];
