import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { UploadProgress } from '@/components/UploadProgress';
import { errorText } from '@/i18n/errorText';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, space } from '@/theme';
import { AttachmentIcon } from './AttachmentItem';
import { removeUpload, startUpload, type Upload, type Uploads } from './useUploads';

function UploadCard({ item }: { item: Upload }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { name, attachment, transfer } = item;
  const percent = Math.round((transfer?.progress ?? 0) * 100);
  const moving = !attachment && transfer !== undefined && transfer.error === undefined;
  const failed = !attachment && !moving;

  function status(): string {
    if (attachment) return format.fileSize(attachment.sizeBytes);
    if (moving) return t('attachments.uploading', { percent });
    return transfer ? errorText(transfer.error) : t('attachments.interrupted');
  }

  return (
    <View testID="upload" style={styles.card}>
      {attachment && <AttachmentIcon attachment={attachment} />}
      <View style={styles.texts}>
        <Text variant="small" weight="semibold" numberOfLines={1}>
          {name}
        </Text>
        <Text variant="caption" tone={failed ? 'error' : 'secondary'} role={failed ? 'alert' : undefined}>
          {status()}
        </Text>
      </View>
      {failed && (transfer ?? item.source) && (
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
      {moving && <UploadProgress name={name} percent={percent} />}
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
  cards: { gap: space.sm, paddingBottom: space.sm },
  card: {
    width: 264,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: space.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  texts: { flex: 1, paddingLeft: space.xs, paddingVertical: space.sm },
}));
