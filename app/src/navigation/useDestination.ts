import { createContext, useContext } from 'react';
import type { IconName } from '@/components/Icon';
import { useTranslation } from '@/i18n/translation';
import { useWorkspaceId } from '@/state/workspace';
import { holds, iconOf, type Destination } from './destinations';
import { MainRouteContext, switchTo } from './navigate';
import type { Route } from './types';

interface DestinationView {
  label: string;
  /** The label with the badge, for screen readers. */
  spokenLabel: string;
  icon: IconName;
  selected: boolean;
  badge: number;
  open: () => void;
}

/** Screens show destinations too, and importing the table of screens from one would be a cycle. */
export const RouteTableContext = createContext<ReadonlyMap<string, Route<object>>>(new Map());

const useNoBadge = (): number => 0;

/** Key the calling component by the destination's name, as each has its own badge hook. */
export function useDestination(destination: Destination): DestinationView {
  const { t } = useTranslation();
  const workspaceId = useWorkspaceId();
  const selected = holds(destination, useContext(MainRouteContext)?.name);
  const useBadge = useContext(RouteTableContext).get(destination.name)?.useBadge ?? useNoBadge;
  const badge = useBadge();
  const label = t(destination.label);
  return {
    label,
    spokenLabel: badge > 0 ? t('nav.withBadge', { name: label, count: badge }) : label,
    icon: iconOf(destination, selected),
    selected,
    badge,
    open: () => switchTo(destination.name, { workspaceId }),
  };
}
