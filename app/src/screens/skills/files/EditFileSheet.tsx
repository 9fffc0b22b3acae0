import { skillLibraryApi, TextFile, type Skill } from '@aiteam/contract/skill-library';
import { useRef, type ReactElement } from 'react';
import { hasCode, request } from '@/api';
import { FieldError, FormSheet, TextField, useForm } from '@/components/form';
import { useTranslation } from '@/i18n/translation';
import { useWorkspaceId } from '@/state/workspace';
import { saveSkillFile } from './useSkillFile';

interface Props {
  skill: Skill;
  /** Without one, it adds a file. */
  file?: TextFile;
  onClose: () => void;
}

export function EditFileSheet({ skill, file, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const form = useForm(TextFile, file ?? { path: '', text: '' });
  const base = useRef(skill);

  async function save(written: TextFile): Promise<void> {
    if (!file && base.current.files.some(({ path }) => path === written.path))
      throw new FieldError('path', t('errors.name_taken'));
    try {
      await saveSkillFile(workspaceId, base.current, written);
    } catch (error) {
      if (!hasCode(error, 'skill_changed')) throw error;
      base.current = await request(skillLibraryApi.get, { params: { id: workspaceId, name: skill.name } });
      throw new FieldError('text', t('skills.files.conflict'));
    }
  }

  return (
    <FormSheet
      title={file?.path ?? t('skills.files.add')}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={save}
      onClose={onClose}
    >
      {!file && (
        <TextField
          form={form}
          name="path"
          label={t('skills.files.path')}
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
        />
      )}
      <TextField form={form} name="text" label={t('skills.files.text')} multiline style={{ height: 280 }} />
    </FormSheet>
  );
}
