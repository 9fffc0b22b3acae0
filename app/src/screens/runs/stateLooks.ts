import type { RunState } from '@aiteam/contract/runs';
import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme';

export const stateLooks: Record<RunState, { name: IconName; tone: Tone }> = {
  queued: { name: 'time-outline', tone: 'secondary' },
  working: { name: 'sync-outline', tone: 'info' },
  answered: { name: 'checkmark-circle-outline', tone: 'success' },
  passed: { name: 'remove-circle-outline', tone: 'secondary' },
  stopped: { name: 'stop-circle-outline', tone: 'secondary' },
  failed: { name: 'alert-circle-outline', tone: 'error' },
  no_access: { name: 'lock-closed-outline', tone: 'warning' },
  paused: { name: 'pause-circle-outline', tone: 'warning' },
  out_of_credits: { name: 'wallet-outline', tone: 'warning' },
  chain_ended: { name: 'hand-left-outline', tone: 'warning' },
};
