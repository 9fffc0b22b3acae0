import type { ResponseOf } from '@aiteam/contract/endpoint';
import { inviteApi, NewEmailInvite, type Invite, type Letter } from '@aiteam/contract/invites';
import type { ReactElement } from 'react';
import { request } from '@/api';
import { Button } from '@/components/Button';
import { FormSheet, TextField, useForm } from '@/components/form';
import { openSheet } from '@/components/layers';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n';
import { useTranslation } from '@/i18n/translation';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';
import { CopyLinkButton, LocalOnlyNotice } from './InviteParts';
import { openMailApp } from './mailApp';

interface UnsentProps {
  invite: Invite;
  letter: Letter;
  onClose: () => void;
}

/** Stays behind the mail app, since a browser may refuse to open one, or a phone may have none. */
function UnsentSheet({ invite, letter, onClose }: UnsentProps): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <>
      <CopyLinkButton invite={invite} variant="secondary" />
      <Button icon="mail-outline" label={t('invites.openMailApp')} onPress={() => openMailApp(letter)} />
    </>
  );
  return (
    <Sheet title={t('invites.noMailServer')} footer={buttons} onClose={onClose}>
      <Text tone="secondary">{t('invites.sendYourself', { email: letter.to })}</Text>
      <LocalOnlyNotice invite={invite} />
    </Sheet>
  );
}

function finish({ unsent, ...invite }: ResponseOf<typeof inviteApi.create>): void {
  if (!unsent) return toast.success(i18n.t('invites.sent', { email: invite.email }));
  openSheet((close) => <UnsentSheet invite={invite} letter={unsent} onClose={close} />);
  openMailApp(unsent);
}

interface Props {
  /** The sender's link, which has the same reach as an emailed one. */
  link: Invite;
  onClose: () => void;
}

export function EmailInviteSheet({ link, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const id = useWorkspaceId();
  const workspace = useWorkspace();
  const needsApproval = workspace?.requiresApproval && workspace.role !== 'admin';
  const form = useForm(NewEmailInvite, { kind: 'email', email: '' });
  return (
    <FormSheet
      title={t('invites.byEmail')}
      form={form}
      submitLabel={t('invites.send')}
      onSubmit={(body) => request(inviteApi.create, { params: { id }, body })}
      onDone={finish}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="email"
        label={t('invites.email')}
        hint={t(needsApproval ? 'invites.emailNeedsApproval' : 'invites.emailIsOpen')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <LocalOnlyNotice invite={link} />
    </FormSheet>
  );
}
