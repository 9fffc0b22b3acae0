import { inviteApi } from '@aiteam/contract/invites';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { copyText } from '@/components/copyText';
import { ErrorRow } from '@/components/ErrorRow';
import { Field } from '@/components/form';
import { Input } from '@/components/Input';
import { openSheet } from '@/components/layers';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';

// The link is made before Copy is pressed, because Safari allows copying only during the press itself.
function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const id = useWorkspaceId();
  const rule = useWorkspace()?.requiresApproval ? 'invites.linkNeedsApproval' : 'invites.linkIsOpen';
  const {
    mutate,
    variables,
    data: invite,
    error,
    isPending,
  } = useAction(inviteApi.create, { onError: undefined });

  useEffect(() => mutate({ params: { id }, body: { kind: 'link' } }), [mutate, id]);

  return (
    <Sheet
      title={t('invites.invitePeople')}
      onClose={onClose}
      footer={
        invite && (
          <Button
            icon="link"
            label={t('invites.copyLink')}
            onPress={() => copyText(invite.url, t('invites.linkCopied'))}
          />
        )
      }
    >
      {isPending && <Skeleton rows={2} />}
      {error && <ErrorRow error={error} onRetry={() => mutate(variables)} />}
      {invite && (
        <>
          <Text tone="secondary">{t(rule, { date: format.date(invite.expiresAt) })}</Text>
          <Field label={t('invites.link')} hint={t('invites.code', { code: invite.token })}>
            <Input readOnly selectTextOnFocus aria-label={t('invites.link')} defaultValue={invite.url} />
          </Field>
        </>
      )}
    </Sheet>
  );
}

export const openInviteSheet = (): void => openSheet((close) => <InviteSheet onClose={close} />);
