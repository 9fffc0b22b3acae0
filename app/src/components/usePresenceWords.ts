import { isToday } from 'date-fns/isToday';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { useMember } from '@/state/members';
import { usePresence } from '@/state/presence';

export interface PresenceWords {
  state: string;
  /** When they were last active, who paused it, or why it cannot work. */
  reason: string | undefined;
  isObstructed: boolean;
  status: string | undefined;
  statusUntil: string | undefined;
}

/** A member's live presence in the reader's language. */
export function usePresenceWords(memberId: string | undefined): PresenceWords | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const state = usePresence(memberId);
  const pauser = useMember(state?.pausedBy);
  if (!state) return undefined;

  const { presence, lastActiveAt, obstacle, status } = state;
  function reason(): string | undefined {
    if (pauser) return t('presence.pausedBy', { name: pauser.displayName });
    if (obstacle) return t(`presence.obstacle.${obstacle}`);
    if (!lastActiveAt) return undefined;
    const when = isToday(lastActiveAt) ? format.time(lastActiveAt) : format.day(lastActiveAt);
    return t('presence.lastActive', { when });
  }

  return {
    state: t(`presence.${presence}`),
    reason: reason(),
    isObstructed: Boolean(obstacle),
    status: status ? t('presence.statusLine', { emoji: status.emoji, text: status.text }) : undefined,
    statusUntil: status?.expiresAt
      ? t('presence.until', { when: format.dateTime(status.expiresAt) })
      : undefined,
  };
}
