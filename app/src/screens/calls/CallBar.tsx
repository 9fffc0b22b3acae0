import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/IconButton';
import { openSheet } from '@/components/layers';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { useWorkspaceId, WorkspaceContext } from '@/state/workspace';
import { space } from '@/theme';
import type { CallSession } from './CallSession';
import { CallSheet } from './CallSheet';
import { CallStrip } from './CallStrip';
import { useNames } from './useNames';

/** The call that this device is in. It follows the user to every screen. */
export function CallBar({ session, channelId }: { session: CallSession; channelId: string }): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const place = useChannelLabel(channelId);
  const { call, muted, links } = useStore(session.view);
  const participants = call?.participants ?? [];
  const unreached = participants.filter(({ peerId }) => links[peerId] === 'failed');
  const names = useNames(unreached);

  function status(): string {
    if (!call || participants.some(({ peerId }) => links[peerId] === 'connecting'))
      return t('calls.connecting');
    return participants.length === 1 ? t('calls.alone') : t('calls.people', { count: participants.length });
  }

  function showPeople(): void {
    openSheet((close) => (
      <WorkspaceContext value={workspaceId}>
        <CallSheet session={session} onClose={close} />
      </WorkspaceContext>
    ));
  }

  return (
    <View role="region" aria-label={t('calls.running')}>
      <CallStrip
        tone="success"
        title={place ?? t('calls.running')}
        subtitle={status()}
        chevron={call !== undefined}
        onPress={call && showPeople}
        actions={
          <>
            <IconButton
              icon={muted ? 'mic-off' : 'mic-outline'}
              tone={muted ? 'error' : 'text'}
              label={t(muted ? 'calls.unmute' : 'calls.mute')}
              onPress={() => session.setMuted(!muted)}
            />
            <IconButton
              icon="exit-outline"
              tone="error"
              label={t('calls.leave')}
              onPress={() => session.leave()}
            />
          </>
        }
      />
      {unreached.length > 0 && (
        <View style={styles.failure}>
          <Notice tone="error" text={t('calls.failed', { names })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ failure: { padding: space.sm } });
