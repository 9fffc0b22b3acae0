import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/i18n/translation';
import { continueWith, useProviderFlow } from './providerFlow';

export function ProviderFailure(): ReactElement | null {
  const { t } = useTranslation();
  const failed = useProviderFlow((flow) => flow.failed);
  if (!failed) return null;
  const retry = { label: t('common.retry'), onPress: () => void continueWith(failed.provider) };
  return <Notice tone="error" text={failed.text} action={retry} />;
}
