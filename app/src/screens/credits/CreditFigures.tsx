import type { Credits } from '@aiteam/contract/credits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatTiles } from '@/components/StatTiles';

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
