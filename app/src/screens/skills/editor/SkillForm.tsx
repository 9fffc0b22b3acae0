import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SectionCard } from '@/components/SectionCard';
import { Segmented } from '@/components/Segmented';
import { useTranslation } from '@/i18n/translation';
import { MessageText } from '@/screens/messages/MessageText';
import { useMember } from '@/state/members';
import { useLocale } from '../useSkill';
import { SkillChanges } from '../versions/SkillChanges';
import { useSkillForm, type Draft } from './useSkillForm';

const VIEWS = ['write', 'preview'] as const;

export function SkillForm({ title, ...draft }: Draft & { title: string }): ReactElement {
  const { t } = useTranslation();
  const { form, conflict, save } = useSkillForm(draft);
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const [view, setView] = useState<(typeof VIEWS)[number]>('write');
  const agent = useMember(draft.agentId);
  const isForeign = useLocale() !== 'en' && draft.source?.ownerId === null;

  function submit(): void {
    // The field's error must be in sight.
    setView('write');
    save();
  }

  return (
    <Screen
      scroll
      title={title}
      subtitle={draft.isNew ? undefined : draft.source?.title}
      actions={<Button variant="plain" label={t('common.save')} busy={isSubmitting} onPress={submit} />}
    >
      {errors.root?.message ? <Notice tone="error" text={errors.root.message} /> : null}
      {isForeign && <Notice text={t('skills.inEnglish')} />}
      {agent && draft.source && (
        <Notice text={t('skills.editor.replaces', { agent: agent.displayName, skill: draft.source.title })} />
      )}
      {conflict && (
        <SectionCard padded>
          <Notice tone="error" text={t('skills.editor.conflict')} />
          <SkillChanges {...conflict} />
        </SectionCard>
      )}
      <SectionCard padded>
        {draft.isNew && (
          <TextField
            form={form}
            name="name"
            label={t('agents.name')}
            hint={t('skills.editor.nameHint')}
            autoCapitalize="none"
            autoFocus={!draft.source}
          />
        )}
        <TextField
          form={form}
          name="description"
          label={t('skills.editor.description')}
          hint={t('skills.editor.descriptionHint')}
          multiline
        />
      </SectionCard>
      <SectionCard padded>
        <Segmented
          label={t('agents.instructions')}
          options={VIEWS.map((value) => ({ value, label: t(`skills.editor.${value}`) }))}
          value={view}
          onChange={setView}
        />
        {/* Hidden and not removed, so that it keeps its caret and its undo history. */}
        <View style={view === 'preview' && styles.hidden}>
          <TextField
            form={form}
            name="body"
            label={t('agents.instructions')}
            hint={t('skills.editor.bodyHint')}
            multiline
            style={styles.body}
          />
        </View>
        {view === 'preview' && <MessageText text={form.getValues('body') || t('agents.noInstructions')} />}
      </SectionCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' }, body: { height: 360 } });
