import type { Locator, Page } from '@playwright/test';
import { TYPED } from './crowded-workspace';

/** The key of the text that a control's name starts with, or anything else to do. */
export type Step = string | ((page: Page) => Promise<unknown>);

/** A path as its route declares it, and the steps from there. */
export type Stop = [path: string, ...steps: Step[]];

const HOME = 'w/:workspaceId';
const CHANNEL = `${HOME}/channels/:channelId`;
const AGENT = `${HOME}/agents/:agentId`;
const SETTINGS = `${HOME}/settings`;
const TASK = `${HOME}/tasks/:taskId`;
const THREAD = `${HOME}/threads/:messageId`;

const shown = (locator: Locator): Locator => locator.filter({ visible: true });
const pressId =
  (testId: string): Step =>
  (page) =>
    shown(page.getByTestId(testId)).last().click();
const openProfile: Step = (page) =>
  page.getByRole('button', { name: TYPED.colleague }).getByTestId('avatar').click();
const search: Step = async (page) => {
  await page.getByRole('searchbox').fill(TYPED.short);
  await page.getByTestId('search-match').first().waitFor();
};
const openMessageMenu: Step = (page) =>
  page.getByRole('main').getByText(TYPED.long).filter({ visible: true }).last().click({ button: 'right' });

const callBar = (page: Page): Locator =>
  page.getByRole('region').getByRole('button', { name: TYPED.channel });
const awaitCall: Step = (page) => callBar(page).waitFor();
const openCallMembers: Step = (page) => callBar(page).click();

/** Every screen and main sheet, as the admin of the crowded workspace sees it on a phone. */
export const STOPS: Record<string, Stop> = {
  home: [HOME],
  switcher: [HOME, pressId('workspace-switcher')],
  'new channel': [HOME, 'channels.create'],
  'new DM': [HOME, 'channels.newDm'],
  unread: [`${HOME}/unread`],
  activity: [`${HOME}/activity`],
  saved: [`${HOME}/saved`],
  search: [`${HOME}/search`, search],
  browse: [`${HOME}/browse`],

  channel: [CHANNEL],
  'channel menu': [CHANNEL, 'common.more'],
  DM: [`${HOME}/channels/:dmId`],
  thread: [THREAD],
  'message menu': [THREAD, openMessageMenu],
  'delete message': [THREAD, openMessageMenu, 'common.delete'],
  emoji: [THREAD, openMessageMenu, 'messages.moreReactions'],
  'channel files': [`${CHANNEL}/files`],
  pinned: [`${CHANNEL}/pinned`],
  threads: [`${CHANNEL}/threads`],
  'channel members': [`${CHANNEL}/members`],
  'channel settings': [`${CHANNEL}/settings`],
  'channel tasks': [`${CHANNEL}/tasks`],

  tasks: [`${HOME}/tasks`],
  'new task': [`${HOME}/tasks`, 'tasks.newTask'],
  task: [TASK],
  'due day': [TASK, 'tasks.dueDay'],

  agents: [`${HOME}/agents`],
  templates: [`${HOME}/templates`],
  'new agent': [`${HOME}/templates`, 'templates.startBlank'],
  agent: [AGENT],
  'edit agent': [AGENT, 'common.edit'],
  'daily cap': [AGENT, 'permissions.cap.title'],
  'permission history': [`${AGENT}/permission-changes`],
  trial: [`${AGENT}/try`],
  runs: [`${AGENT}/runs`],
  run: [`${HOME}/runs/:runId`],
  'agent files': [`${AGENT}/files`],
  'agent file': [`${HOME}/agent-files/:fileId`],
  'edit agent file': [`${HOME}/agent-files/:fileId/edit`],
  skills: [`${HOME}/skills`],
  skill: [`${HOME}/skills/:name`],
  'built-in skill': [`${HOME}/skills/fact-check`],
  'skill editor': [`${HOME}/skill-editor`],

  members: [`${HOME}/members`],
  profile: [`${HOME}/members`, openProfile],
  'member menu': [`${HOME}/members`, 'members.manageNamed'],
  'email invite': [`${HOME}/members`, 'invites.invitePeople', 'invites.byEmail'],
  invite: [`${HOME}/members`, 'invites.invitePeople'],
  'active invites': [`${HOME}/invites`],
  computers: [`${HOME}/computers`],
  'link computer': [`${HOME}/computers`, 'computers.link'],

  settings: [SETTINGS],
  status: [SETTINGS, 'presence.setStatus'],
  language: [SETTINGS, pressId('settings-language')],
  'buy credits': [SETTINGS, 'credits.buy'],
  'delete workspace': [SETTINGS, 'workspaces.delete'],
  'delete account': [SETTINGS, 'account.delete'],
  'credit history': [`${HOME}/credits`],

  'empty home': ['w/:emptyId'],
  'empty board': ['w/:emptyId/tasks'],
  'no activity': ['w/:emptyId/activity'],
  'no agents': ['w/:emptyId/agents'],
  'nothing saved': ['w/:emptyId/saved'],
  'not found': [`${HOME}/tasks/:emptyId`],
  workspaces: ['workspaces'],
  'join workspace': ['workspaces', 'workspaces.join'],
  'server owner': ['setup/:code'],
};

/** These need a microphone. The call goes on afterwards, and `CALL_BANNER` shows it to another page. */
export const CALL_STOPS: Record<string, Stop> = {
  call: [CHANNEL, 'calls.call', awaitCall],
  'call members': [CHANNEL, openCallMembers],
};
export const CALL_BANNER: Stop = [CHANNEL];

/** What someone sees who is not signed in. */
export const VISITOR_STOPS: Record<string, Stop> = {
  'sign in': ['workspaces'],
  'local account': ['workspaces', 'auth.continueWith'],
  invitation: ['invite/:token'],
  'device link': ['link/:code'],
};
