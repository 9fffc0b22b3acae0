import { workspaceApi, type Workspace } from '@aiteam/contract/workspaces';
import type { ReactElement } from 'react';
import { patchItems, request } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { useTranslation } from '@/i18n/translation';
import { switchTo } from '@/navigation/navigate';

function enter(workspace: Workspace): void {
  patchItems(workspaceApi.list, {}, (items) => [...items.filter(({ id }) => id !== workspace.id), workspace]);
  switchTo('Home', { workspaceId: workspace.id });
}

function CreateWorkspaceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(workspaceApi.create.body, { name: '' });
  return (
    <FormSheet
      title={t('workspaces.create')}
      form={form}
      submitLabel={t('common.create')}
      onSubmit={(body) => request(workspaceApi.create, { body })}
      onDone={enter}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('workspaces.name')}
        hint={t('workspaces.nameHint')}
        autoFocus
      />
    </FormSheet>
  );
}

export const openCreateWorkspace = (): void => openSheet((close) => <CreateWorkspaceSheet onClose={close} />);
