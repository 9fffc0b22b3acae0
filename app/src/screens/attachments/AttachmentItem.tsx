import type { Attachment } from '@aiteam/contract/attachments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { makeStyles, radius, size, space } from '@/theme';
import { AttachmentImage } from './AttachmentImage';
import { openPreview } from './Preview';
import { useDownload } from './useDownload';

interface Props {
  attachment: Attachment;
  style?: StyleProp<ViewStyle>;
}

/** A press previews a photo or a video, and downloads anything else. */
function useOpen(attachment: Attachment) {
  const { t } = useTranslation();
  const { download, downloading } = useDownload(attachment);
  const name = attachment.fileName;
  return attachment.kind === 'file'
    ? { 'aria-label': t('attachments.downloadNamed', { name }), disabled: downloading, onPress: download }
    : {
        'aria-label': t('attachments.preview', { name }),
        disabled: false,
        onPress: () => openPreview(attachment),
      };
}

function Face({ attachment, busy }: { attachment: Attachment; busy: boolean }): ReactElement {
  if (busy) return <ActivityIndicator aria-hidden />;
  if (attachment.kind === 'image')
    return <AttachmentImage attachment={attachment} link="thumbUrl" style={StyleSheet.absoluteFill} />;
  return (
    <Icon
      name={attachment.kind === 'video' ? 'play-circle' : 'document-text-outline'}
      size={28}
      tone="accent"
    />
  );
}

export function AttachmentTile({ attachment, style }: Props): ReactElement {
  const styles = useStyles();
  const open = useOpen(attachment);
  return (
    <Pressable {...open} feedback="fade" style={[styles.frame, style]}>
      <Face attachment={attachment} busy={open.disabled} />
      {attachment.kind !== 'image' && (
        <Text variant="caption" center numberOfLines={2} style={styles.name}>
          {attachment.fileName}
        </Text>
      )}
    </Pressable>
  );
}

export function AttachmentRow({ attachment, details, style }: Props & { details: string }): ReactElement {
  const styles = useStyles();
  const open = useOpen(attachment);
  return (
    <ListRow
      {...open}
      title={attachment.fileName}
      subtitle={details}
      leading={
        <View style={[styles.frame, styles.small]}>
          <Face attachment={attachment} busy={open.disabled} />
        </View>
      }
      trailing={attachment.kind === 'file' && <Icon name="download-outline" />}
      style={style}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
  },
  small: { width: size.touch, height: size.touch },
  name: { alignSelf: 'stretch', marginTop: space.xs, paddingHorizontal: space.sm },
}));
