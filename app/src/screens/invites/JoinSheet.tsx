import { text } from '@aiteam/contract/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { hasCode } from '@/api';
import { FieldError, FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { acceptInvite, showOutcome } from './acceptInvite';
import { inviteToken } from './inviteToken';

const JoinForm = z.object({ token: z.string().transform(inviteToken).pipe(text(100, 1)) });

function JoinSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const form = useForm(JoinForm, { token: '' });

  const join = ({ token }: z.output<typeof JoinForm>) =>
    acceptInvite(token).catch((error: unknown) => {
      throw hasCode(error, 'not_found', 'invalid_input')
        ? new FieldError('token', t('invites.unknown'))
        : error;
    });

  return (
    <FormSheet
      title={t('workspaces.join')}
      form={form}
      submitLabel={t('invites.join')}
      onSubmit={join}
      onDone={showOutcome}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="token"
        label={t('invites.linkOrCode')}
        hint={t('invites.linkOrCodeHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </FormSheet>
  );
}

export const openJoinWorkspace = (): void => openSheet((close) => <JoinSheet onClose={close} />);
