import { memberApi } from '@aiteam/contract/members';
import { workspaceApi } from '@aiteam/contract/workspaces';
import type { ReactElement } from 'react';
import { request, upload, useAction } from '@/api';
import { Avatar } from '@/components/Avatar';
import { confirm } from '@/components/confirm';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { PictureRow } from '@/components/PictureRow';
import { SectionCard } from '@/components/SectionCard';
import { SwitchRow } from '@/components/SwitchRow';
import { useTranslation } from '@/i18n/translation';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';
import { exitWorkspace, showSaved } from './workspaceCache';
import { DeleteWorkspaceSheet, RenameWorkspaceSheet } from './WorkspaceSheets';

export function WorkspaceSection(): ReactElement | null {
  const { t } = useTranslation();
  const params = { id: useWorkspaceId() };
  const workspace = useWorkspace();
  const update = useAction(workspaceApi.update, { onSuccess: showSaved });
  const leave = useAction(memberApi.leave, { onSuccess: () => exitWorkspace(params.id) });
  if (!workspace) return null;

  const { name, iconUrl, role, can } = workspace;
  const saving = update.isPending ? update.variables.body : undefined;

  async function askToLeave(): Promise<void> {
    const question = { title: t('workspaces.leaveTitle', { name }), message: t('workspaces.leaveHint') };
    if (await confirm({ ...question, action: t('workspaces.leave'), destructive: true }))
      leave.mutate({ params });
  }

  return (
    <SectionCard title={t('workspaces.section')}>
      <ListRow
        bold
        title={name}
        subtitle={t(`members.${role}`)}
        leading={<Avatar square size={48} name={name} imageUrl={iconUrl} />}
      />
      {can.manage && (
        <ListRow
          chevron
          icon="create-outline"
          title={t('workspaces.rename')}
          onPress={() => openSheet((close) => <RenameWorkspaceSheet workspace={workspace} onClose={close} />)}
        />
      )}
      {can.manage && (
        <PictureRow
          title={t('workspaces.changeIcon')}
          hasPicture={iconUrl !== null}
          onUpload={(file) => upload(workspaceApi.setIcon, { params, file }).then(showSaved)}
          onRemove={() => request(workspaceApi.removeIcon, { params }).then(showSaved)}
        />
      )}
      {can.manage && (
        <SwitchRow
          icon="shield-checkmark-outline"
          title={t('workspaces.approval')}
          subtitle={t('workspaces.approvalHint')}
          value={saving?.requiresApproval ?? workspace.requiresApproval}
          onChange={(value) => update.mutate({ params, body: { requiresApproval: value } })}
        />
      )}
      <ListRow icon="exit-outline" tone="error" title={t('workspaces.leave')} onPress={askToLeave} />
      {can.manage && (
        <ListRow
          icon="trash-outline"
          tone="error"
          title={t('workspaces.delete')}
          onPress={() => openSheet((close) => <DeleteWorkspaceSheet workspace={workspace} onClose={close} />)}
        />
      )}
    </SectionCard>
  );
}
