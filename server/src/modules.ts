import { activityModule } from './activity/module';
import { agentFilesModule } from './agent-files/module';
import { filesToolkit } from './agent-files/toolkit';
import { agentsModule } from './agents/module';
import { attachmentsModule } from './attachments/module';
import { authModule } from './auth/module';
import { callsModule } from './calls/module';
import { catalogModule } from './catalog/module';
import { channelsModule } from './channels/module';
import { computersModule } from './computers/module';
import { computersToolkit } from './computers/toolkit';
import { creditsModule } from './credits/module';
import { invitesModule } from './invites/module';
import { membersModule } from './members/module';
import { messagesModule } from './messages/module';
import { permissionsModule } from './permissions/module';
import type { Context } from './platform/context';
import { fileLinksModule } from './platform/file-links';
import { healthModule } from './platform/health';
import type { Module } from './platform/module';
import { storageModule } from './platform/storage';
import { savedModule } from './saved/module';
import { presenceModule } from './presence/module';
import { searchModule } from './search/module';
import { runsModule } from './runs/module';
import { skillsModule } from './skills/module';
import { skillsToolkit } from './skills/toolkit';
import { tasksModule } from './tasks/module';
import { threadsModule } from './threads/module';
import { trialsModule } from './trials/module';
import { usersModule } from './users/module';
import { workspacesModule } from './workspaces/module';

/** The composition root. Listeners of one hook run in this order, and modules stop in the reverse. */
export function createModules(ctx: Context): Module[] {
  return [
    healthModule,
    storageModule,
    fileLinksModule,
    authModule,
    usersModule,
    workspacesModule,
    membersModule,
    presenceModule(ctx),
    invitesModule,
    channelsModule,
    messagesModule(ctx),
    attachmentsModule,
    threadsModule,
    savedModule,
    searchModule,
    callsModule(ctx),
    tasksModule,
    activityModule,
    catalogModule,
    creditsModule,
    agentsModule,
    permissionsModule,
    trialsModule,
    skillsModule,
    agentFilesModule,
    computersModule,
    runsModule(ctx, [skillsToolkit, filesToolkit, computersToolkit]),
  ];
}
