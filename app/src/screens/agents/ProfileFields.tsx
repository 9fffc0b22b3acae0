import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { TextField, type Form } from '@/components/form';
import { useTranslation } from '@/i18n/translation';

interface Props<Values extends FieldValues, Output> {
  form: Form<Values, Output>;
  /** For an agent whose template supplies the rest. */
  nameOnly?: boolean;
}

export function ProfileFields<
  Values extends { name?: string; roleTitle?: string; systemPrompt?: string },
  Output,
>({ form, nameOnly }: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const field = (name: 'name' | 'roleTitle' | 'systemPrompt') => ({ form, name: name as Path<Values> });
  return (
    <>
      <TextField
        {...field('name')}
        label={t('agents.name')}
        hint={t('agents.nameHint')}
        autoCapitalize="words"
        autoFocus
        selectTextOnFocus
      />
      {!nameOnly && (
        <>
          <TextField {...field('roleTitle')} label={t('agents.role')} autoCapitalize="words" />
          <TextField
            {...field('systemPrompt')}
            label={t('agents.instructions')}
            hint={t('agents.instructionsHint')}
            multiline
          />
        </>
      )}
    </>
  );
}
