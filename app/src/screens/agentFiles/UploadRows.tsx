import { limits } from '@aiteam/contract/limits';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { hasCode } from '@/api';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { UploadProgress } from '@/components/UploadProgress';
import { errorText } from '@/i18n/errorText';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { dropUpload, retryUpload, useUploadQueue, type Destination, type QueuedUpload } from './uploadQueue';

const MOST_WAITING_SHOWN = 3;

function UploadRow({ item }: { item: QueuedUpload }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const {
    state,
    error,
    file: { name },
  } = item;
  const percent = Math.round(item.progress * 100);
  const isTooLarge = hasCode(error, 'too_large');

  function status(): string {
    if (isTooLarge) return t('agentFiles.tooLarge', { limit: format.fileSize(limits.attachmentBytes) });
    if (hasCode(error, 'limit_reached'))
      return t('agentFiles.tooMany', { limit: format.number(limits.filesPerAgent) });
    if (state === 'failed') return errorText(error);
    if (state === 'waiting') return t('agentFiles.waiting');
    return percent < 100 ? t('attachments.uploading', { percent }) : t('agentFiles.reading');
  }

  return (
    <View role={state === 'failed' ? 'alert' : undefined}>
      <ListRow
        leading={
          state === 'failed' ? (
            <Icon name="alert-circle" tone="error" />
          ) : (
            <Icon name="cloud-upload-outline" />
          )
        }
        title={name}
        subtitle={status()}
        actions={
          <>
            {state === 'failed' && !isTooLarge && (
              <IconButton
                icon="refresh"
                label={t('attachments.retry', { name })}
                onPress={() => retryUpload(item)}
              />
            )}
            {/* Once it has all arrived, the server keeps it whatever is pressed here. */}
            {(state !== 'sending' || percent < 100) && (
              <IconButton
                icon="close"
                tone="secondary"
                label={t('attachments.remove', { name })}
                onPress={() => dropUpload(item)}
              />
            )}
          </>
        }
      />
      {state === 'sending' && <UploadProgress name={name} percent={percent} />}
    </View>
  );
}

/** The uploads to an agent or, with `fileId`, to one of its files. */
export function UploadRows({ agentId, fileId }: Destination): ReactElement {
  const { t } = useTranslation();
  const items = useUploadQueue().all.filter(
    (item) => item.agentId === agentId && (!fileId || item.fileId === fileId),
  );
  const hidden = items.filter(({ state }) => state === 'waiting').slice(MOST_WAITING_SHOWN);
  return (
    <>
      {items
        .filter((item) => !hidden.includes(item))
        .map((item) => (
          <UploadRow key={item.key} item={item} />
        ))}
      {hidden.length > 0 && (
        <ListRow
          tone="secondary"
          icon="ellipsis-horizontal"
          title={t('agentFiles.moreWaiting', { number: hidden.length })}
          actions={
            <IconButton
              icon="close"
              tone="secondary"
              label={t('common.cancel')}
              onPress={() => hidden.forEach(dropUpload)}
            />
          }
        />
      )}
    </>
  );
}
