import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useTranslation } from '@/i18n/translation';

export default function VideoPlayer({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  if (status === 'error')
    return <EmptyState compact icon="videocam-off-outline" title={t('attachments.cannotPlay')} />;
  return <VideoView player={player} nativeControls style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
