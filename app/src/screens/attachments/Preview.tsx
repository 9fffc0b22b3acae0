import { attachmentApi, type Attachment } from '@aiteam/contract/attachments';
import { useQuery } from '@tanstack/react-query';
import { lazy, Suspense, useEffect, useId, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { request, serverUrl, type ApiError } from '@/api';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LayerHost } from '@/components/LayerHost';
import { addLayer, openSheet } from '@/components/layers';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { Modal } from '@/platform/Modal';
import { makeStyles, size, space, useTheme } from '@/theme';
import { AttachmentImage } from './AttachmentImage';
import { useDownload } from './useDownload';

const VideoPlayer = lazy(() => import('./VideoPlayer'));

/** Takes one new link and keeps it, because a change of link would restart the video. */
function Video({ id }: { id: string }): ReactElement {
  const link = useQuery<string, ApiError>({
    queryKey: ['video link', id],
    queryFn: async () => serverUrl((await request(attachmentApi.get, { params: { id } })).url),
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  });
  return (
    <Suspense>
      <QueryView query={link}>{(uri) => <VideoPlayer uri={uri} />}</QueryView>
    </Suspense>
  );
}

function Preview({ attachment, onClose }: { attachment: Attachment; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { download, downloading } = useDownload(attachment);
  const [visible, setVisible] = useState(true);
  const layer = useId();
  useEffect(() => addLayer(layer), [layer]);

  const { id, kind, fileName, mimeType } = attachment;
  const hide = () => setVisible(false);
  return (
    <Modal
      visible={visible}
      label={fileName}
      motion="fade"
      backdropColor={colors.page}
      onRequestClose={hide}
      onHidden={onClose}
    >
      <View
        style={[styles.fill, { marginTop: top, marginBottom: bottom, marginLeft: left, marginRight: right }]}
      >
        <View style={styles.bar}>
          <IconButton icon="close" label={t('common.close')} onPress={hide} />
          <Text role="heading" aria-level={2} variant="label" numberOfLines={1} style={styles.fill}>
            {fileName}
          </Text>
          <Button
            variant="plain"
            icon="download-outline"
            label={t('attachments.download')}
            busy={downloading}
            onPress={download}
          />
        </View>
        <View style={styles.fill}>
          {kind === 'video' ? (
            <Video id={id} />
          ) : (
            <AttachmentImage
              attachment={attachment}
              // The preview of a GIF is only its first frame.
              link={mimeType === 'image/gif' ? 'url' : 'previewUrl'}
              accessibilityLabel={fileName}
              contentFit="scale-down"
              style={styles.fill}
            />
          )}
        </View>
      </View>
      <LayerHost layer={layer} leaving={!visible} />
    </Modal>
  );
}

export function openPreview(attachment: Attachment): void {
  openSheet((close) => <Preview attachment={attachment} onClose={close} />);
}

const useStyles = makeStyles(() => ({
  fill: { flex: 1 },
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
}));
