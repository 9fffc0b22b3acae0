import { authApi } from '@aiteam/contract/auth';
import { useEffect, type ReactElement } from 'react';
import { useAction } from '@/api';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { QrCode } from '@/components/qr/QrCode';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { errorText } from '@/i18n/errorText';
import { useTranslation } from '@/i18n/translation';

export function DeviceLinkSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate: create, data: link, error } = useAction(authApi.createDeviceLink, { onError: undefined });

  useEffect(() => create({}), [create]);

  function content(): ReactElement {
    if (error) {
      const retry = { label: t('common.retry'), onPress: () => create({}) };
      return <Notice tone="error" text={errorText(error)} action={retry} />;
    }
    if (!link) return <Skeleton />;
    if (link.localOnly) return <Notice tone="warning" text={t('account.phoneUnreachable')} />;
    return (
      <>
        <QrCode value={link.url} label={t('account.phoneCode')} />
        <Text tone="secondary" center>
          {t('account.phoneHint')}
        </Text>
        <Button
          variant="secondary"
          icon="refresh"
          label={t('account.phoneNewCode')}
          onPress={() => create({})}
        />
      </>
    );
  }

  return (
    <Sheet title={t('account.phone')} onClose={onClose}>
      {content()}
    </Sheet>
  );
}
