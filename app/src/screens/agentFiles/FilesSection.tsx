import { agentFileApi } from '@aiteam/contract/agent-files';
import type { Agent } from '@aiteam/contract/agents';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionCard } from '@/components/SectionCard';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import { FileRow } from './FileRow';
import { showAddMenu } from './menus';
import { NoFiles } from './NoFiles';
import { RememberSheet } from './sheets';
import { UploadRows } from './UploadRows';

const FILES_SHOWN = 5;

function FilesCard({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { id: agentId, workspaceId, can } = agent;
  const files = useApi(agentFileApi.list, { params: { id: agentId }, query: { limit: FILES_SHOWN } });
  return (
    <QueryView query={files} skeleton={can.manage ? undefined : null}>
      {({ items, total }) =>
        (can.manage || total > 0) && (
          <SectionCard
            title={t('agentFiles.title')}
            footer={can.manage ? t('agentFiles.whoSees') : undefined}
            action={
              can.manage && (
                <Button
                  variant="plain"
                  label={t('agentFiles.add')}
                  onPress={(event) => showAddMenu(event, agent)}
                />
              )
            }
          >
            <UploadRows agentId={agentId} />
            {items.map((file) => (
              <FileRow key={file.id} file={file} />
            ))}
            {total === 0 ? (
              <NoFiles compact agent={agent} />
            ) : (
              <ListRow
                chevron
                icon="search-outline"
                title={t('agentFiles.all')}
                detail={format.number(total)}
                onPress={() => navigate('AgentFiles', { workspaceId, agentId })}
              />
            )}
          </SectionCard>
        )
      }
    </QueryView>
  );
}

function MemoryCard({ agent }: { agent: Agent }): ReactElement {
  const { t } = useTranslation();
  const memories = useApi(agentFileApi.memories, { params: { id: agent.id } });
  const addNote = () => openSheet((close) => <RememberSheet agent={agent} onClose={close} />);
  return (
    <QueryView query={memories} skeleton={null}>
      {({ items }) =>
        (agent.can.manage || items.length > 0) && (
          <SectionCard
            title={t('agentFiles.memory')}
            footer={t('agentFiles.memoryHint')}
            action={
              agent.can.manage && <Button variant="plain" label={t('agentFiles.addNote')} onPress={addNote} />
            }
          >
            {items.length === 0 && <ListRow tone="secondary" title={t('agentFiles.noMemory')} />}
            {items.map((memory) => (
              <FileRow key={memory.id} file={memory} />
            ))}
          </SectionCard>
        )
      }
    </QueryView>
  );
}

/** A member who does not manage the agent sees only what concerns them, and often that is nothing. */
export function FilesSection({ agent }: { agent: Agent }): ReactElement {
  return (
    <>
      <FilesCard agent={agent} />
      <MemoryCard agent={agent} />
    </>
  );
}
