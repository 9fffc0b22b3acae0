import { inviteApi, type Invite } from '@aiteam/contract/invites';
import { useEffect, useRef, type ReactElement } from 'react';
import { useAction } from '@/api';
import { ErrorRow } from '@/components/ErrorRow';
import { Field } from '@/components/form';
import { Input } from '@/components/Input';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { QrCode } from '@/components/qr/QrCode';
import { SectionCard } from '@/components/SectionCard';
import { Sheet, type SheetHandle } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { useWorkspace, useWorkspaceId } from '@/state/workspace';
import { EmailInviteSheet } from './EmailInviteSheet';
import { CopyLinkButton, LocalOnlyNotice } from './InviteParts';
import { scanAndJoin } from './JoinSheet';

function QrSheet({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('invites.qr')} onClose={onClose}>
      <QrCode value={invite.url} label={t('invites.qr')} />
      <Text tone="secondary" center>
        {t('invites.code', { code: invite.token })}
      </Text>
      <LocalOnlyNotice invite={invite} />
    </Sheet>
  );
}

// The link is made before Copy is pressed, because Safari allows copying only during the press itself.
function InviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const id = useWorkspaceId();
  const sheet = useRef<SheetHandle>(null);
  const rule = useWorkspace()?.requiresApproval ? 'invites.linkNeedsApproval' : 'invites.linkIsOpen';
  const {
    mutate,
    variables,
    data: invite,
    error,
    isPending,
  } = useAction(inviteApi.create, { onError: undefined });

  useEffect(() => mutate({ params: { id }, body: { kind: 'link', reuse: true } }), [mutate, id]);

  const replaceWith = (next: Parameters<typeof openSheet>[0]) => () =>
    sheet.current?.close(() => openSheet(next));

  return (
    <Sheet
      ref={sheet}
      title={t('invites.invitePeople')}
      onClose={onClose}
      footer={invite && <CopyLinkButton invite={invite} />}
    >
      {isPending && <Skeleton rows={2} />}
      {error && <ErrorRow error={error} onRetry={() => mutate(variables)} />}
      {invite && (
        <>
          <Text tone="secondary">{t(rule, { date: format.date(invite.expiresAt) })}</Text>
          <LocalOnlyNotice invite={invite} />
          <Field label={t('invites.link')} hint={t('invites.code', { code: invite.token })}>
            <Input readOnly selectTextOnFocus aria-label={t('invites.link')} defaultValue={invite.url} />
          </Field>
          <SectionCard>
            <ListRow
              chevron
              icon="mail-outline"
              title={t('invites.byEmail')}
              onPress={replaceWith((close) => (
                <EmailInviteSheet link={invite} onClose={close} />
              ))}
            />
            <ListRow
              chevron
              icon="qr-code-outline"
              title={t('invites.showQr')}
              onPress={replaceWith((close) => (
                <QrSheet invite={invite} onClose={close} />
              ))}
            />
            <ListRow
              chevron
              icon="scan-outline"
              title={t('qr.scan')}
              onPress={() => sheet.current?.close(() => void scanAndJoin())}
            />
          </SectionCard>
        </>
      )}
    </Sheet>
  );
}

export const openInviteSheet = (): void => openSheet((close) => <InviteSheet onClose={close} />);
