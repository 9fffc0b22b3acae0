import { authApi } from '@aiteam/contract/auth';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { FormSheet, TextField, useForm } from '@/components/form';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';
import { signIn } from '@/state/account';
import { usePreferences } from '@/state/preferences';

export function InvitedAccountSheet({
  invite,
  onClose,
}: {
  invite: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const locale = usePreferences(({ language }) => language);
  const form = useForm(authApi.signUpInvited.body, { displayName: '', locale, invite });
  return (
    <FormSheet
      title={t('auth.invitedTitle')}
      form={form}
      submitLabel={t('auth.continue')}
      onSubmit={(body) => request(authApi.signUpInvited, { body })}
      onDone={signIn}
      onClose={onClose}
    >
      <Notice text={t('auth.invitedNotice')} />
      <TextField
        form={form}
        name="displayName"
        label={t('auth.yourName')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}
