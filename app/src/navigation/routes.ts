import { activityRoutes } from '@/screens/activity/routes';
import { agentFilesRoutes } from '@/screens/agentFiles/routes';
import { agentsRoutes } from '@/screens/agents/routes';
import { attachmentsRoutes } from '@/screens/attachments/routes';
import { authRoutes } from '@/screens/auth/routes';
import { channelsRoutes } from '@/screens/channels/routes';
import { chatRoutes } from '@/screens/chat/routes';
import { computersRoutes } from '@/screens/computers/routes';
import { creditsRoutes } from '@/screens/credits/routes';
import { homeRoutes } from '@/screens/home/routes';
import { invitesRoutes } from '@/screens/invites/routes';
import { membersRoutes } from '@/screens/members/routes';
import { messagesRoutes } from '@/screens/messages/routes';
import { permissionsRoutes } from '@/screens/permissions/routes';
import { runsRoutes } from '@/screens/runs/routes';
import { savedRoutes } from '@/screens/saved/routes';
import { searchRoutes } from '@/screens/search/routes';
import { settingsRoutes } from '@/screens/settings/routes';
import { skillsRoutes } from '@/screens/skills/routes';
import { tasksRoutes } from '@/screens/tasks/routes';
import { workspacesRoutes } from '@/screens/workspaces/routes';
import type { Route, RouteName, Routes } from './types';

const routes: Routes<RouteName> = {
  ...activityRoutes,
  ...agentFilesRoutes,
  ...agentsRoutes,
  ...attachmentsRoutes,
  ...authRoutes,
  ...channelsRoutes,
  ...chatRoutes,
  ...computersRoutes,
  ...creditsRoutes,
  ...homeRoutes,
  ...invitesRoutes,
  ...membersRoutes,
  ...messagesRoutes,
  ...permissionsRoutes,
  ...runsRoutes,
  ...savedRoutes,
  ...searchRoutes,
  ...settingsRoutes,
  ...skillsRoutes,
  ...tasksRoutes,
  ...workspacesRoutes,
};

/** Every screen by its name, with its params' types erased. */
export const routeTable: ReadonlyMap<string, Route<object>> = new Map(
  Object.entries(routes) as [string, Route<object>][],
);
