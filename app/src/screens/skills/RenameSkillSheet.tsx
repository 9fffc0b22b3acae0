import type { BodyOf } from '@aiteam/contract/endpoint';
import { skillLibraryApi } from '@aiteam/contract/skill-library';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { useTranslation } from '@/i18n/translation';
import { navigate } from '@/navigation/navigate';
import type { RouteParams } from '@/navigation/types';
import { blameName } from './editor/useSkillForm';
import { rememberSkill } from './useSkill';

export function RenameSkillSheet({
  onClose,
  ...place
}: RouteParams['Skill'] & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { workspaceId: id, name } = place;
  const form = useForm(skillLibraryApi.rename.body, { name });

  async function rename(body: BodyOf<typeof skillLibraryApi.rename>): Promise<void> {
    const renamed = await request(skillLibraryApi.rename, { params: { id, name }, body }).catch(blameName);
    rememberSkill(id, renamed);
    // The screen under the sheet stays, and only its name changes.
    navigate('Skill', { ...place, name: renamed.name });
  }

  return (
    <FormSheet
      title={t('common.rename')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={rename}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('agents.name')}
        hint={t('skills.editor.nameHint')}
        autoCapitalize="none"
        autoFocus
      />
    </FormSheet>
  );
}
