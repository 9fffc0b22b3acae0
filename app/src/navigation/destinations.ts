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

/** The screens that a destination leads to, on which it stays selected in the sidebar. */
const SCREENS_UNDER: Partial<Record<RouteName, RouteName[]>> = {
  Tasks: ['Task'],
  Agents: [
    'Agent',
    'Templates',
    'Skills',
    'Skill',
    'SkillEditor',
    'AgentFiles',
    'AgentFile',
    'EditAgentFile',
    'PermissionHistory',
    'Trial',
    'Runs',
    'Run',
  ],
  Members: ['Computers', 'ActiveInvites'],
  Settings: ['Ledger'],
};

export const holds = ({ name }: Destination, screen: string | undefined): boolean =>
  [name, ...(SCREENS_UNDER[name] ?? [])].some((own) => own === screen);

export const iconOf = ({ icon }: Destination, selected: boolean): IconName =>
  selected ? icon : `${icon}-outline`;
