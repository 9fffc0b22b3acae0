import { useState, type ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/i18n/translation';

const FIRST_SHOWN = 8;

/** The start of a long list for a card, and the row that shows the rest. */
export function useShortList<Item>(items: Item[]): [shown: Item[], showAll: ReactElement | null] {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  if (whole || items.length <= FIRST_SHOWN + 1) return [items, null];
  return [
    items.slice(0, FIRST_SHOWN),
    <ListRow
      key="all"
      tone="accent"
      title={t('skills.showAll', { number: items.length })}
      onPress={() => setWhole(true)}
    />,
  ];
}
