import { confirmsName, workspaceApi, type Workspace } from '@aiteam/contract/workspaces';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { FieldError, FormSheet, TextField, useForm } from '@/components/form';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';
import { exitWorkspace, showSaved } from './workspaceCache';

interface Props {
  workspace: Workspace;
  onClose: () => void;
}

export function RenameWorkspaceSheet({ workspace: { id, name }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm(workspaceApi.create.body, { name });
  return (
    <FormSheet
      title={t('workspaces.rename')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={(body) => request(workspaceApi.update, { params: { id }, body }).then(showSaved)}
      onClose={onClose}
    >
      <TextField form={form} name="name" label={t('workspaces.name')} autoFocus />
    </FormSheet>
  );
}

export function DeleteWorkspaceSheet({ workspace: { id, name }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const form = useForm(workspaceApi.delete.query, { name: '' });

  // The screen under this sheet goes with the workspace, so the app leaves without waiting for the sheet.
  async function deleteIt(query: { name: string }): Promise<void> {
    if (!confirmsName(query.name, name)) throw new FieldError('name', t('workspaces.wrongName'));
    await request(workspaceApi.delete, { params: { id }, query });
    exitWorkspace(id);
  }

  return (
    <FormSheet
      destructive
      title={t('workspaces.delete')}
      form={form}
      submitLabel={t('common.delete')}
      onSubmit={deleteIt}
      onClose={onClose}
    >
      <Notice tone="warning" text={t('workspaces.deleteHint')} />
      <TextField
        form={form}
        name="name"
        label={t('workspaces.typeName', { name })}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}
