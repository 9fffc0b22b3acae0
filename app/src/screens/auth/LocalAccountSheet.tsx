import { authApi } from '@aiteam/contract/auth';
import type { ReactElement } from 'react';
import { request, useAction } from '@/api';
import { Avatar } from '@/components/Avatar';
import { FormSheet, TextField, useForm } from '@/components/form';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { signIn } from '@/state/account';
import { usePreferences } from '@/state/preferences';

interface Props {
  /** The provider that was asked for, and is not set up. */
  provider: string;
  accounts: string[];
  onClose: () => void;
}

export function LocalAccountSheet({ provider, accounts, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = usePreferences(({ language }) => language);
  const form = useForm(authApi.signInLocally.body, { displayName: '', locale });
  const resume = useAction(authApi.signInLocally, {
    onSuccess(session) {
      onClose();
      signIn(session);
    },
  });
  return (
    <FormSheet
      title={t('auth.localTitle')}
      form={form}
      submitLabel={t('auth.continue')}
      onSubmit={(body) => request(authApi.signInLocally, { body })}
      onDone={signIn}
      onClose={onClose}
    >
      <Notice text={t('auth.notSetUp', { provider })} />
      <TextField
        form={form}
        name="displayName"
        label={t('auth.yourName')}
        hint={t('auth.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus={accounts.length === 0}
      />
      {accounts.length > 0 && (
        <SectionCard title={t('auth.existingAccounts')}>
          {accounts.map((displayName) => (
            <ListRow
              key={displayName}
              chevron
              title={displayName}
              leading={<Avatar name={displayName} />}
              disabled={resume.isPending}
              onPress={() => resume.mutate({ body: { displayName } })}
            />
          ))}
        </SectionCard>
      )}
    </FormSheet>
  );
}
