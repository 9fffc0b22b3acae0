import { attachmentApi, AttachmentKind, type Attachment } from '@aiteam/contract/attachments';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePagedApi } from '@/api';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import type { RouteParams } from '@/navigation/types';
import { useChannelLabel } from '@/screens/messages/useChannelLabel';
import { space } from '@/theme';
import { AttachmentRow, AttachmentTile } from './AttachmentItem';

const TILE_WIDTH = 160;
const FEWEST_COLUMNS = 3;

const renderTile = ({ item }: { item: Attachment }): ReactElement => (
  <View style={styles.cell}>
    <AttachmentTile attachment={item} style={styles.fill} />
  </View>
);

export default function FilesScreen({ channelId }: RouteParams['Files']): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [kind, setKind] = useState<AttachmentKind>();
  const [isGrid, setIsGrid] = useState(true);
  const [width, setWidth] = useState(0);
  const files = usePagedApi(attachmentApi.inChannel, { params: { id: channelId }, query: { kind } });
  const columns = isGrid ? Math.max(FEWEST_COLUMNS, Math.floor(width / TILE_WIDTH)) : 1;

  const renderRow = ({ item }: { item: Attachment }): ReactElement => (
    <AttachmentRow
      attachment={item}
      details={t('attachments.details', {
        size: format.fileSize(item.sizeBytes),
        date: format.day(item.createdAt),
      })}
    />
  );
  const empty = kind ? (
    <EmptyState
      icon="funnel-outline"
      title={t('attachments.noneOfKind')}
      action={{ label: t('attachments.showAll'), onPress: () => setKind(undefined) }}
    />
  ) : (
    <EmptyState icon="images-outline" title={t('attachments.empty')} message={t('attachments.emptyHint')} />
  );

  return (
    <Screen
      title={t('attachments.title')}
      subtitle={useChannelLabel(channelId)}
      actions={
        <IconButton
          icon={isGrid ? 'list-outline' : 'grid-outline'}
          label={t(isGrid ? 'attachments.showList' : 'attachments.showGrid')}
          onPress={() => setIsGrid(!isGrid)}
        />
      }
    >
      <ChipRow>
        {[undefined, ...AttachmentKind.options].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={t(`attachments.kinds.${option ?? 'all'}`)}
            selected={option === kind}
            onPress={() => setKind(option)}
          />
        ))}
      </ChipRow>
      <View
        testID="channel-files"
        style={[styles.fill, isGrid && styles.grid]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <PagedList
          key={columns}
          query={files}
          numColumns={columns}
          keyExtractor={({ id }) => id}
          renderItem={isGrid ? renderTile : renderRow}
          empty={empty}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grid: { paddingHorizontal: space.md },
  cell: { width: '100%', aspectRatio: 1, padding: space.xs },
});
