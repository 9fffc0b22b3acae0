import { agentFileApi, type AgentFile } from '@aiteam/contract/agent-files';
import type { ReactElement } from 'react';
import { isRefusal, useApi } from '@/api';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { goBack, navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { downloadFile } from './actions';
import { FilePreview } from './FilePreview';
import { showFileMenu } from './menus';
import { UploadRows } from './UploadRows';
import { useDetails, useHomeText, useTitle } from './useFileWords';
import { Versions } from './Versions';

function Facts({ file }: { file: AgentFile }): ReactElement {
  const { t } = useTranslation();
  const home = useHomeText(file);
  return (
    <SectionCard>
      <UploadRows agentId={file.agentId} fileId={file.id} />
      <ListRow
        lines={6}
        title={file.fileName}
        subtitle={useDetails(file)}
        actions={
          <IconButton
            icon="download-outline"
            tone="accent"
            label={t('attachments.download')}
            onPress={() => void downloadFile(file.id)}
          />
        }
      />
      {home && <ListRow icon="lock-closed-outline" title={home} subtitle={t('agentFiles.privateHint')} />}
    </SectionCard>
  );
}

export default function FileScreen({ workspaceId, fileId, page }: RouteParams['AgentFile']): ReactElement {
  const { t } = useTranslation();
  const query = useApi(agentFileApi.get, { params: { id: fileId }, staleTime: 0, persist: false });
  const file = isRefusal(query.error) ? undefined : query.data;
  const firstPage = Math.max(1, parseInt(page ?? '', 10) || 1);
  return (
    <Screen
      scroll
      title={useTitle(file)}
      actions={
        file?.can.manage && (
          <>
            {file.can.editText && (
              <Button
                variant="plain"
                label={t('common.edit')}
                onPress={() => navigate('EditAgentFile', { workspaceId, fileId })}
              />
            )}
            <IconButton
              icon="ellipsis-horizontal"
              label={t('common.more')}
              onPress={(event) => showFileMenu(event, workspaceId, file, goBack)}
            />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(loaded) => (
          <>
            <Facts file={loaded} />
            <SectionCard padded title={t('agentFiles.preview')}>
              <FilePreview
                key={`${fileId} ${firstPage}`}
                fileId={fileId}
                shown={loaded}
                firstPage={firstPage}
              />
            </SectionCard>
            {loaded.can.manage && <Versions file={loaded} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
