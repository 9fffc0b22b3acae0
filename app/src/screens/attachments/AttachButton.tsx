import type { ReactElement } from 'react';
import type { GestureResponderEvent } from 'react-native';
import type { UploadFile } from '@/api';
import { IconButton } from '@/components/IconButton';
import { anchorOf, showMenu } from '@/components/menu';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { hasCamera } from './hasCamera';
import { pickDocuments, pickMedia, takePhoto } from './pickFiles';
import type { Uploads } from './useUploads';

export function AttachButton({ uploads }: { uploads: Uploads }): ReactElement {
  const { t } = useTranslation();
  const addFrom = (pick: () => Promise<UploadFile[]>) => () => pick().then(uploads.add, toast.failure);

  function showSources(event: GestureResponderEvent): void {
    showMenu({
      anchor: anchorOf(event),
      items: [
        hasCamera && { label: t('attachments.camera'), icon: 'camera-outline', onPress: addFrom(takePhoto) },
        { label: t('attachments.library'), icon: 'images-outline', onPress: addFrom(pickMedia) },
        { label: t('attachments.file'), icon: 'document-outline', onPress: addFrom(pickDocuments) },
      ],
    });
  }

  return <IconButton icon="attach" tone="secondary" label={t('attachments.attach')} onPress={showSources} />;
}
