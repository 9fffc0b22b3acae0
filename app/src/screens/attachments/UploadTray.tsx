import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { errorText } from '@/i18n/errorText';
import { useFormat } from '@/i18n/format';
import { makeStyles, radius, space } from '@/theme';
import { removeUpload, startUpload, type Upload, type Uploads } from './useUploads';

function UploadCard({ item }: { item: Upload }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { name, size } = item.file;
  const percent = Math.round(item.progress * 100);
  const failed = item.error !== undefined;
  const moving = !failed && !item.attachmentId;
  const sizeText = size === undefined ? t('common.done') : format.fileSize(size);
  const status = moving ? t('attachments.uploading', { percent }) : sizeText;
  return (
    <View style={styles.card}>
      {item.attachmentId && <Icon name="checkmark-circle" tone="success" />}
      <View style={styles.texts}>
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone={failed ? 'error' : 'secondary'} role={failed ? 'alert' : undefined}>
          {failed ? errorText(item.error) : status}
        </Text>
      </View>
      {failed && (
        <IconButton
          icon="refresh"
          label={t('attachments.retry', { name })}
          onPress={() => startUpload(item)}
        />
      )}
      <IconButton
        icon="close"
        tone="secondary"
        label={t('attachments.remove', { name })}
        onPress={() => removeUpload(item)}
      />
      {moving && (
        <View
          role="progressbar"
          aria-label={name}
          aria-valuenow={percent}
          style={[styles.progress, { width: `${percent}%` }]}
        />
      )}
    </View>
  );
}

export function UploadTray({ uploads: { items } }: { uploads: Uploads }): ReactElement | null {
  const styles = useStyles();
  if (items.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.tray}
      contentContainerStyle={styles.cards}
    >
      {items.map((item) => (
        <UploadCard key={item.key} item={item} />
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tray: { flexGrow: 0, flexShrink: 0 },
  cards: { gap: space.sm, padding: space.sm },
  card: {
    width: 264,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.md,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, paddingVertical: space.sm },
  progress: { position: 'absolute', left: 0, bottom: 0, height: 3, backgroundColor: colors.accent },
}));
