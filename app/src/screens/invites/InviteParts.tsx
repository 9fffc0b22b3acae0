import type { Invite } from '@aiteam/contract/invites';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { copyText } from '@/components/copyText';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';

interface Props {
  invite: Invite;
}

export function LocalOnlyNotice({ invite }: Props): ReactElement | null {
  const { t } = useTranslation();
  return invite.localOnly ? <Notice tone="warning" text={t('invites.localOnly')} /> : null;
}

export function CopyLinkButton({ invite, variant }: Props & { variant?: 'secondary' }): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      icon="link"
      variant={variant}
      label={t('invites.copyLink')}
      onPress={() => copyText(invite.url, t('invites.linkCopied'))}
    />
  );
}
