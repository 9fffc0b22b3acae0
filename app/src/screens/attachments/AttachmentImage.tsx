import type { Attachment } from '@aiteam/contract/attachments';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useLink, type LinkName } from './useLink';

interface Props extends Pick<ImageProps, 'style' | 'contentFit' | 'accessibilityLabel'> {
  attachment: Attachment;
  link: LinkName;
}

/** The cache goes by id, and outlives the links. */
export function AttachmentImage({ attachment, link, ...image }: Props): ReactElement {
  const { id } = attachment;
  const { uri, onError } = useLink(attachment, link);
  return (
    <Image
      accessibilityLabel=""
      {...image}
      recyclingKey={id}
      source={{ uri, cacheKey: `${id} ${link}` }}
      onError={onError}
    />
  );
}
