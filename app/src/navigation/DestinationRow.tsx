import type { ReactElement } from 'react';
import { NavRow } from '@/components/NavRow';
import type { Destination } from './destinations';
import { useDestination } from './useDestination';

export function DestinationRow({ destination }: { destination: Destination }): ReactElement {
  const { spokenLabel, open, ...row } = useDestination(destination);
  return <NavRow {...row} aria-label={spokenLabel} testID={`nav-${destination.name}`} onPress={open} />;
}
