import { text } from '@aiteam/contract/fields';
import { useContext, useEffect, useEffectEvent, type ReactElement } from 'react';
import * as z from 'zod';
import { hasCode } from '@/api';
import { Button } from '@/components/Button';
import { FieldError, FormSheet, TextField, useForm } from '@/components/form';
import { SubmitContext } from '@/components/form/TextField';
import { openSheet } from '@/components/layers';
import { useTranslation } from '@/i18n/translation';
import { foreignInvite, offerServer } from '@/screens/auth/changeServer';
import { acceptInvite, showOutcome } from './acceptInvite';
import { inviteToken } from './inviteToken';
import { scanInvite } from './scanInvite';

const JoinForm = z.object({ token: z.string().transform(inviteToken).pipe(text(100, 1)) });

function ScanButton({ onScanned }: { onScanned: (link: string) => void }): ReactElement {
  const { t } = useTranslation();
  const submit = useContext(SubmitContext);

  async function scan(): Promise<void> {
    const link = await scanInvite();
    if (!link) return;
    onScanned(link);
    submit?.();
  }

  return <Button variant="secondary" icon="scan-outline" label={t('qr.scan')} onPress={scan} />;
}

/** Scanning an invite is asking to join. The sheet stays only to say why that failed. */
function JoinAtOnce(): null {
  const submit = useContext(SubmitContext);
  const join = useEffectEvent(() => submit?.());
  useEffect(() => join(), []);
  return null;
}

export function JoinSheet({
  scanned = '',
  onClose,
}: {
  scanned?: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm(JoinForm, { token: scanned });

  const join = async ({ token }: z.output<typeof JoinForm>) =>
    (await foreignInvite(form.getValues('token'))) ??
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
      onDone={(result) => ('address' in result ? void offerServer(result) : showOutcome(result))}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="token"
        label={t('invites.linkOrCode')}
        hint={t('invites.linkOrCodeHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!scanned}
      />
      <ScanButton onScanned={(link) => form.setValue('token', link)} />
      {scanned !== '' && <JoinAtOnce />}
    </FormSheet>
  );
}

export const openJoinWorkspace = (): void => openSheet((close) => <JoinSheet onClose={close} />);

export async function scanAndJoin(): Promise<void> {
  const link = await scanInvite();
  if (link) openSheet((close) => <JoinSheet scanned={link} onClose={close} />);
}
