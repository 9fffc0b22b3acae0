import type { Channel } from '@aiteam/contract/channels';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { useTranslation } from '@/i18n/translation';
import { useMe } from '@/state/session';
import { CallStrip } from './CallStrip';
import { joinCall, useIsInCall } from './joinCall';
import { useNames } from './useNames';
import { useRunningCall } from './useRunningCall';

/** Offers the channel's call to a member who is not in it on this device. */
export function CallBanner({ channel }: { channel: Channel }): ReactElement | null {
  const { t } = useTranslation();
  const me = useMe();
  const call = useRunningCall(channel);
  const isIn = useIsInCall(channel.id);
  const names = useNames(call?.participants ?? []);
  if (!call || isIn) return null;
  return (
    <CallStrip
      tone="accent"
      title={t('calls.running')}
      subtitle={names}
      actions={<Button label={t('calls.join')} onPress={() => joinCall(me.id, channel, call.id)} />}
    />
  );
}
