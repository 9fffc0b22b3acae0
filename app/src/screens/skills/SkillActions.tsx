import { skillLibraryApi, type Skill } from '@aiteam/contract/skill-library';
import type { ReactElement } from 'react';
import { refresh, request } from '@/api';
import { Button } from '@/components/Button';
import { confirm } from '@/components/confirm';
import { IconButton } from '@/components/IconButton';
import { openSheet } from '@/components/layers';
import { anchorOf, showMenu, type MenuItem } from '@/components/menu';
import { toast } from '@/components/toast';
import { useTranslation } from '@/i18n/translation';
import { goBack, navigate } from '@/navigation/navigate';
import { saveFile } from '@/screens/attachments/saveFile';
import { RenameSkillSheet } from './RenameSkillSheet';

interface Props {
  workspaceId: string;
  agentId?: string;
  skill: Skill;
}

export function SkillActions({ workspaceId, agentId, skill: { name, title, can } }: Props): ReactElement {
  const { t } = useTranslation();
  const params = { id: workspaceId, name };

  /** Asks for a new link first, since the one on screen may have expired. */
  async function exportSkill(): Promise<void> {
    const { exportUrl: url } = await request(skillLibraryApi.get, { params });
    await saveFile({ id: workspaceId, url, fileName: `${name}.zip`, mimeType: 'application/zip' });
  }

  function rename(): void {
    if (!can.delete) return toast.error(t('errors.skill_in_use'));
    openSheet((close) => <RenameSkillSheet {...{ workspaceId, agentId, name }} onClose={close} />);
  }

  async function deleteSkill(): Promise<void> {
    if (!can.delete) return toast.error(t('errors.skill_in_use'));
    const question = { title: t('skills.deleteTitle', { name: title }), message: t('skills.deleteMessage') };
    if (!(await confirm({ ...question, action: t('common.delete'), destructive: true }))) return;
    await request(skillLibraryApi.delete, { params });
    void refresh(skillLibraryApi.list, { id: workspaceId });
    goBack();
    toast.success(t('skills.deleted', { name: title }));
  }

  const attempt = (action: () => Promise<void>) => () =>
    action().catch((error: unknown) => toast.failure(error));
  const items: (MenuItem | false)[] = [
    can.edit && { icon: 'create-outline', label: t('common.rename'), onPress: rename },
    {
      icon: 'copy-outline',
      label: t('skills.customise'),
      onPress: () => navigate('SkillEditor', { workspaceId, agentId, copyOf: name }),
    },
    { icon: 'download-outline', label: t('skills.export'), onPress: attempt(exportSkill) },
    can.edit && {
      icon: 'trash-outline',
      label: t('skills.delete'),
      destructive: true,
      onPress: attempt(deleteSkill),
    },
  ];

  return (
    <>
      {can.edit && (
        <Button
          variant="plain"
          label={t('common.edit')}
          onPress={() => navigate('SkillEditor', { workspaceId, name })}
        />
      )}
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.more')}
        onPress={(event) => showMenu({ items, anchor: anchorOf(event) })}
      />
    </>
  );
}
