import { agentFileApi, type FileVersion } from '@aiteam/contract/agent-files';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { serverUrl, useApi } from '@/api';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Text } from '@/components/Text';
import { useTranslation } from '@/i18n/translation';
import { PageText } from './PageText';

const SHOWN_EVERYWHERE = /^image\/(jpeg|png|gif|webp)$/;

interface Props {
  fileId: string;
  shown: Omit<FileVersion, 'restoredFrom'>;
  firstPage?: number;
}

function Pages({ fileId, shown: { fileName, version, pageCount }, firstPage = 1 }: Props): ReactElement {
  const { t } = useTranslation();
  const [wanted, turnTo] = useState(firstPage);
  const page = Math.min(wanted, pageCount);
  const query = useApi(agentFileApi.page, {
    params: { id: fileId },
    query: { page, version },
    keepPrevious: true,
    persist: false,
  });
  return (
    <>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('agentFiles.previousPart')}
            disabled={page === 1}
            onPress={() => turnTo(page - 1)}
          />
          <Text variant="small" tone="secondary" aria-live="polite">
            {t('agentFiles.part', { number: page, total: pageCount })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('agentFiles.nextPart')}
            disabled={page === pageCount}
            onPress={() => turnTo(page + 1)}
          />
        </View>
      )}
      <QueryView query={query}>
        {(loaded) => <PageText fileName={fileName} text={loaded.text} page={loaded.page} />}
      </QueryView>
    </>
  );
}

/** What the agent reads of a file, or why it reads nothing. */
export function FilePreview(props: Props): ReactElement {
  const { t } = useTranslation();
  const { fileName, url, mimeType, textState, pageCount, sizeBytes } = props.shown;
  if (sizeBytes === 0) return <Text tone="secondary">{t('agentFiles.isEmpty')}</Text>;
  return (
    <>
      {textState !== 'whole' && <Notice tone="warning" text={t(`agentFiles.textStates.${textState}`)} />}
      {SHOWN_EVERYWHERE.test(mimeType) && (
        <Image
          source={{ uri: serverUrl(url) }}
          accessibilityLabel={fileName}
          contentFit="scale-down"
          style={styles.picture}
        />
      )}
      {pageCount > 0 && <Pages {...props} />}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  picture: { width: '100%', aspectRatio: 4 / 3 },
});
