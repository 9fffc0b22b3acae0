import type { Credits } from '@aiteam/contract/credits';
import type { ReactElement } from 'react';
import { StatTiles } from '@/components/StatTiles';
import { useTranslation } from '@/i18n/translation';

export function CreditFigures({ balance, floor }: Credits): ReactElement {
  const { t } = useTranslation();
  return (
    <StatTiles
      stats={[
        { label: t('credits.balance'), value: balance },
        { label: t('credits.floor'), value: floor },
      ]}
    />
  );
}
