import type { IconName } from '@/components/Icon';
import type { TextKey } from '@/i18n';
import type { RouteName } from './types';

interface Entry {
  name: RouteName;
  label: TextKey;
  /** The filled icon. Its outline is shown while it is not selected. */
  icon: IconName;
  /** On a phone it is a tab. The others are rows on Home. */
  tab: boolean;
}

/** The one list behind the tab bar, the sidebar and Home's shortcuts. */
export const destinations = [
  { name: 'Home', label: 'nav.home', icon: 'home', tab: true },
  { name: 'Tasks', label: 'nav.tasks', icon: 'checkbox', tab: true },
  { name: 'Activity', label: 'nav.activity', icon: 'notifications', tab: true },
  { name: 'Agents', label: 'nav.agents', icon: 'sparkles', tab: true },
  { name: 'Saved', label: 'nav.saved', icon: 'bookmark', tab: false },
  { name: 'Members', label: 'nav.members', icon: 'people', tab: false },
  { name: 'Settings', label: 'nav.settings', icon: 'settings', tab: true },
] as const satisfies Entry[];

export type Destination = (typeof destinations)[number];

export const tabs = destinations.filter(({ tab }) => tab);

export const isTab = (name: string): boolean => tabs.some((tab) => tab.name === name);

export const iconOf = ({ icon }: Destination, selected: boolean): IconName =>
  selected ? icon : `${icon}-outline`;
