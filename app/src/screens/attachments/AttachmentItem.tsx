import type { Attachment } from '@aiteam/contract/attachments';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Pressable } from '@/components/Pressable';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { makeStyles, radius, size, space } from '@/theme';
import { AttachmentImage } from './AttachmentImage';
import { openPreview } from './Preview';
import { useDownload } from './useDownload';
import { VideoStill } from './VideoStill';

interface Props {
  attachment: Attachment;
  style?: StyleProp<ViewStyle>;
}

interface FaceProps {
  attachment: Attachment;
  busy?: boolean;
  children?: ReactNode;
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

/** A photo, a frame of a video over its icon, or a document's icon. `children` go with the icon. */
function Face({ attachment, busy, children }: FaceProps): ReactElement {
  const styles = useStyles();
  const isVideo = attachment.kind === 'video';
  if (attachment.kind === 'image')
    return <AttachmentImage attachment={attachment} link="thumbUrl" style={StyleSheet.absoluteFill} />;
  return (
    <>
      {busy ? (
        <ActivityIndicator aria-hidden />
      ) : (
        <Icon name={isVideo ? 'play-circle' : 'document-text-outline'} size={28} tone="accent" />
      )}
      {children}
      {isVideo && (
        <VideoStill attachment={attachment}>
          <View style={styles.play}>
            <Icon name="play" size={16} tone="onAccent" />
          </View>
        </VideoStill>
      )}
    </>
  );
}

export function AttachmentIcon(props: FaceProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.small]}>
      <Face {...props} />
    </View>
  );
}

export function AttachmentTile({ attachment, style }: Props): ReactElement {
  const styles = useStyles();
  const open = useOpen(attachment);
  return (
    <Pressable {...open} feedback="fade" style={[styles.frame, style]}>
      <Face attachment={attachment} busy={open.disabled}>
        <Text variant="caption" center numberOfLines={2} style={styles.name}>
          {attachment.fileName}
        </Text>
      </Face>
    </Pressable>
  );
}

export function AttachmentRow({ attachment, details, style }: Props & { details: string }): ReactElement {
  const open = useOpen(attachment);
  return (
    <ListRow
      {...open}
      title={attachment.fileName}
      subtitle={details}
      leading={<AttachmentIcon attachment={attachment} busy={open.disabled} />}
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
  play: {
    position: 'absolute',
    width: 32,
    height: 32,
    paddingLeft: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  small: { width: size.touch, height: size.touch },
  name: { alignSelf: 'stretch', marginTop: space.xs, paddingHorizontal: space.sm },
}));
