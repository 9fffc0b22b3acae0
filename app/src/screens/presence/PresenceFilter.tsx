import { Presence } from '@aiteam/contract/presence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/Chip';
import { useFormat } from '@/i18n/format';

interface Props {
  members: { presence: Presence }[];
  value: Presence | undefined;
  onChange: (value: Presence | undefined) => void;
}

/** A chip for each state, with how many are in it. */
export function PresenceFilter({ members, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ChipRow>
      {Presence.options.map((state) => (
        <Chip
          key={state}
          label={t(`presence.filter.${state}`, {
            number: format.number(members.filter(({ presence }) => presence === state).length),
          })}
          selected={state === value}
          onPress={() => onChange(state === value ? undefined : state)}
        />
      ))}
    </ChipRow>
  );
}
