import type { Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/IconButton';
import { useTranslation } from '@/i18n/translation';
import { useMe } from '@/state/session';
import { joinCall, useIsInCall } from './joinCall';
import { useRunningCall } from './useRunningCall';

export function CallButton({ channel }: { channel: Channel }): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const running = useRunningCall(channel);
  const isIn = useIsInCall(channel.id);
  if (!channel.joined || channel.archived) return null;
  return (
    <IconButton
      icon="call-outline"
      label={t('calls.call')}
      disabled={isIn || running !== undefined}
      onPress={() => joinCall(me.id, channel)}
    />
  );
}
