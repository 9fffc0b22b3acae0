import type { Attachment } from '@aiteam/contract/attachments';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '@/i18n/format';
import { makeStyles, radius, size, space } from '@/theme';
import { AttachmentRow, AttachmentTile } from './AttachmentItem';

const LONGEST_SIDE = 280;
const SHORTEST_SIDE = 2 * size.touch;

/** A photo's room is known before it loads, so the list never jumps. */
function ownShape(photo: Attachment): ViewStyle {
  const [width, height] = [photo.width ?? 1, photo.height ?? 1];
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return {
    maxWidth: '100%',
    width: Math.max(SHORTEST_SIDE, width * scale),
    height: Math.max(SHORTEST_SIDE, height * scale),
  };
}

export function MessageAttachments({ attachments }: { attachments: Attachment[] }): ReactElement | null {
  const format = useFormat();
  const styles = useStyles();
  if (attachments.length === 0) return null;
  const photos = attachments.filter(({ kind }) => kind === 'image');
  const others = attachments.filter(({ kind }) => kind !== 'image');
  return (
    <View style={styles.all}>
      {photos.map((photo) => (
        <AttachmentTile
          key={photo.id}
          attachment={photo}
          style={photos.length === 1 ? ownShape(photo) : styles.square}
        />
      ))}
      {others.map((file) => (
        <AttachmentRow
          key={file.id}
          attachment={file}
          details={format.fileSize(file.sizeBytes)}
          style={styles.file}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  all: { maxWidth: size.dialog, flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: space.xs },
  square: { width: 128, height: 128 },
  file: {
    width: '100%',
    paddingLeft: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
