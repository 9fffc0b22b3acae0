import type { Attachment } from '@aiteam/contract/attachments';
import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useFormat } from '@/i18n/format';
import { makeStyles, radius, size, space } from '@/theme';
import { AttachmentRow, AttachmentTile } from './AttachmentItem';

const LONGEST_SIDE = 280;
const SHORTEST_SIDE = 2 * size.touch;

const VIDEO_SHAPE = { width: 1280, height: 720 };

/** A picture's room is known before it loads, so the list never jumps. */
function ownShape(picture: Attachment): ViewStyle {
  const [width, height] = [picture.width ?? VIDEO_SHAPE.width, picture.height ?? VIDEO_SHAPE.height];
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
  const pictures = attachments.filter(({ kind }) => kind !== 'file');
  const others = attachments.filter(({ kind }) => kind === 'file');
  return (
    <View style={styles.all}>
      {pictures.map((picture) => (
        <AttachmentTile
          key={picture.id}
          attachment={picture}
          style={pictures.length === 1 ? ownShape(picture) : styles.square}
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
  square: { width: 112, height: 112 },
  file: {
    width: '100%',
    paddingLeft: space.sm,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
