import type { Presence } from '@aiteam/contract/presence';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '@/components/Chip';
import { useFormat } from '@/i18n/format';
import { useTranslation } from '@/i18n/translation';
import { usePresences } from '@/state/presence';

interface Filter {
  chosen: Presence | undefined;
  choose: (state: Presence | undefined) => void;
  passes: (memberId: string) => boolean;
}

/** It lets everyone through while the states are not known. */
export function usePresenceFilter(): Filter {
  const presences = usePresences();
  const [wanted, choose] = useState<Presence>();
  const chosen = presences && wanted;
  return { chosen, choose, passes: (memberId) => !chosen || presences[memberId] === chosen };
}

interface Props {
  filter: Filter;
  members: { memberId: string }[];
  states: readonly Presence[];
}

/** A chip for each state, with how many are in it. */
export function PresenceFilter({ filter: { chosen, choose }, members, states }: Props): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const presences = usePresences();
  if (!presences) return null;
  return (
    <ChipRow>
      {states.map((state) => (
        <Chip
          key={state}
          label={t(`presence.filter.${state}`, {
            number: format.number(members.filter(({ memberId }) => presences[memberId] === state).length),
          })}
          selected={state === chosen}
          onPress={() => choose(state === chosen ? undefined : state)}
        />
      ))}
    </ChipRow>
  );
}
