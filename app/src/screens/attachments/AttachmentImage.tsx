import { attachmentApi, type Attachment } from '@aiteam/contract/attachments';
import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { serverUrl, useApi } from '@/api';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'accessibilityLabel'> {
  attachment: Attachment;
  link: 'thumbUrl' | 'previewUrl' | 'url';
}

/** Links expire, so one that fails is asked for again. The cache goes by id, and outlives them. */
export function AttachmentImage({ attachment, link, ...image }: Props): ReactElement {
  const { id } = attachment;
  const [failedId, setFailedId] = useState<string>();
  const failed = failedId === id;
  const fresh = useApi(attachmentApi.get, { params: { id }, enabled: failed, persist: false, staleTime: 0 });
  const path = ((failed && fresh.data) || attachment)[link] ?? attachment.url;
  return (
    <Image
      accessibilityLabel=""
      {...image}
      recyclingKey={id}
      source={{ uri: serverUrl(path), cacheKey: `${id} ${link}` }}
      onError={() => setFailedId(id)}
    />
  );
}
