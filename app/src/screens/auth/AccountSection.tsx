import { authApi } from '@aiteam/contract/auth';
import type { ReactElement } from 'react';
import { useApi } from '@/api';
import { openSheet } from '@/components/layers';
import { ListRow } from '@/components/ListRow';
import { SectionCard } from '@/components/SectionCard';
import { useTranslation } from '@/i18n/translation';
import { useMe } from '@/state/session';
import { deleteAccount } from './deleteAccount';
import { DeviceLinkSheet } from './DeviceLinkSheet';
import { ProviderFailure } from './ProviderFailure';
import { continueWith, usableProviders, useProviderFlow } from './providerFlow';
import { providerNames } from './providerNames';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const isLocal = useMe().authProvider === 'local';
  const options = useApi(authApi.options, { enabled: isLocal, persist: false, select: usableProviders });
  const attachable = (isLocal && options.data) || [];
  const busy = useProviderFlow((flow) => flow.busy !== undefined);
  return (
    <>
      <SectionCard
        title={t('account.title')}
        footer={attachable.length > 0 ? t('account.attachHint') : undefined}
      >
        <ListRow
          chevron
          icon="qr-code-outline"
          title={t('account.phone')}
          onPress={() => openSheet((close) => <DeviceLinkSheet onClose={close} />)}
        />
        {attachable.map((provider) => (
          <ListRow
            key={provider}
            chevron
            icon={`logo-${provider}`}
            title={t('account.attach', { provider: providerNames[provider] })}
            disabled={busy}
            onPress={() => continueWith(provider)}
          />
        ))}
        <ListRow icon="trash-outline" tone="error" title={t('account.delete')} onPress={deleteAccount} />
      </SectionCard>
      <ProviderFailure />
    </>
  );
}
