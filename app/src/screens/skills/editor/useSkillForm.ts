import type { BodyInput, BodyOf } from '@aiteam/contract/endpoint';
import { skillLibraryApi, type Skill } from '@aiteam/contract/skill-library';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { hasCode, request } from '@/api';
import { FieldError, submitForm, useForm, useLeaveGuard, type Form } from '@/components/form';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { errorText } from '@/i18n/errorText';
import { goBack, navigate } from '@/navigation/navigate';
import { rememberSkill } from '../useSkill';

type Written = BodyOf<typeof skillLibraryApi.create>;

export interface Draft {
  workspaceId: string;
  agentId?: string;
  /** The skill to edit or, for a new one, to copy. */
  source?: Skill;
  isNew: boolean;
}

interface SkillForm {
  form: Form<BodyInput<typeof skillLibraryApi.create>, Written>;
  /** What someone else saved over the lines being edited. The next save goes on top of it. */
  conflict?: { before: Skill; after: Skill };
  save: () => void;
}

export function blameName(error: unknown): never {
  throw hasCode(error, 'name_taken') ? new FieldError('name', errorText(error)) : error;
}

export function useSkillForm({ workspaceId: id, agentId, source, isNew }: Draft): SkillForm {
  // The version that the typing began from, however the skill changes meanwhile.
  const [start] = useState(source);
  const [latest, setLatest] = useState<Skill>();
  const [saved, setSaved] = useState<Skill>();
  const form = useForm(skillLibraryApi.create.body, {
    name: start ? `${start.name}${isNew ? '-2' : ''}` : '',
    description: start?.modelDescription ?? '',
    body: start?.body ?? '',
  });
  useLeaveGuard(useFormState({ control: form.control }).isDirty && !saved);

  // In an effect, so that the guard is down before the screen is left.
  useEffect(() => {
    if (!saved) return;
    rememberSkill(id, saved);
    goBack();
    if (isNew) navigate('Skill', { workspaceId: id, agentId, name: saved.name });
    toast.success(i18n.t('skills.versions.saved', { version: saved.version }));
  }, [saved, id, agentId, isNew]);

  async function create(written: Written): Promise<void> {
    const body = { ...written, agentId, copyOf: start?.name };
    setSaved(await request(skillLibraryApi.create, { params: { id }, body }).catch(blameName));
  }

  async function update(skill: Skill, { description, body }: Written): Promise<void> {
    const params = { id, name: skill.name };
    const changes = {
      baseVersion: (latest ?? skill).version ?? 1,
      ...(description !== skill.modelDescription && { description }),
      ...(body !== skill.body && { body }),
    };
    try {
      setSaved(await request(skillLibraryApi.update, { params, body: changes }));
    } catch (error) {
      if (!hasCode(error, 'skill_changed')) throw error;
      setLatest(await request(skillLibraryApi.get, { params }));
      // The form may be scrolled past the place where the conflict shows.
      toast.failure(error);
    }
  }

  return {
    form,
    conflict: start && latest && { before: start, after: latest },
    save: () =>
      void submitForm(form, (written) => (start && !isNew ? update(start, written) : create(written))),
  };
}
