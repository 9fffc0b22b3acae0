import { workspaceApi } from '@aiteam/contract/workspaces';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '@/api';
import { Button } from '@/components/Button';
import { openSheet } from '@/components/layers';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { switchTo } from '@/navigation/navigate';
import { CreateWorkspaceSheet } from './CreateWorkspaceSheet';
import { WorkspaceRow } from './WorkspaceRow';

export default function WorkspacesScreen(): ReactElement {
  const { t } = useTranslation();
  const workspaces = useApi(workspaceApi.list);
  return (
    <Screen scroll title={t('workspaces.title')}>
      <QueryView query={workspaces}>
        {({ items }) => (
          <SectionCard>
            {items.map((workspace) => (
              <WorkspaceRow
                key={workspace.id}
                workspace={workspace}
                onPress={() => switchTo('Home', { workspaceId: workspace.id })}
              />
            ))}
          </SectionCard>
        )}
      </QueryView>
      <Button
        label={t('workspaces.create')}
        onPress={() => openSheet((close) => <CreateWorkspaceSheet onClose={close} />)}
      />
    </Screen>
  );
}
