import type { AgentFile, FileMatch } from '@aiteam/contract/agent-files';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Pressable } from '@/components/Pressable';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { Snippet } from '@/screens/search/Snippet';
import { useWorkspaceId } from '@/state/workspace';
import { space } from '@/theme';
import { showFileMenu } from './menus';
import { useDetails, useHomeText } from './useFileWords';

function iconOf({ kind, fileName, mimeType, pageCount }: AgentFile): IconName {
  if (kind === 'memory') return 'bulb-outline';
  if (mimeType.startsWith('image/')) return 'image-outline';
  if (/\.([ct]sv|xls[xm])$/i.test(fileName)) return 'grid-outline';
  if (/\.(jsonl?|html?)$/i.test(fileName)) return 'code-slash-outline';
  return pageCount > 0 ? 'document-text-outline' : 'document-outline';
}

export function FileRow({ file, match }: { file: AgentFile; match?: FileMatch }): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const details = useDetails(file);
  const home = useHomeText(file);
  const memoryName = t(home ? 'agentFiles.privateMemory' : 'agentFiles.sharedMemory');
  const name = file.kind === 'memory' ? memoryName : file.fileName;
  const isUnread = file.textState !== 'whole' && file.sizeBytes > 0;
  const page = match && match.page > 1 ? String(match.page) : undefined;
  return (
    <View style={styles.row}>
      <Pressable
        style={styles.main}
        onPress={() => navigate('AgentFile', { workspaceId, fileId: file.id, page })}
      >
        <Icon name={iconOf(file)} tone="accent" />
        <View style={styles.texts}>
          <Text variant="message" weight={match && 'semibold'} numberOfLines={2}>
            {name}
          </Text>
          {match?.snippet ? <Snippet {...match} /> : null}
          <Text variant="small" tone="secondary">
            {details}
          </Text>
          {(home !== undefined || isUnread) && (
            <View style={styles.tags}>
              {home && <Tag icon="lock-closed" label={home} />}
              {isUnread && (
                <Tag
                  tone="warning"
                  label={t(file.textState === 'partial' ? 'agentFiles.partlyRead' : 'agentFiles.noText')}
                />
              )}
            </View>
          )}
        </View>
      </Pressable>
      <IconButton
        icon="ellipsis-horizontal"
        tone="secondary"
        label={t('agentFiles.actions', { name })}
        onPress={(event) => showFileMenu(event, workspaceId, file)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingLeft: space.lg,
  },
  texts: { flex: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
});
