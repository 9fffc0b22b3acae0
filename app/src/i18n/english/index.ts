import activity from './activity.json';
import agentFiles from './agentFiles.json';
import agents from './agents.json';
import attachments from './attachments.json';
import auth from './auth.json';
import calls from './calls.json';
import channels from './channels.json';
import chat from './chat.json';
import common from './common.json';
import computers from './computers.json';
import credits from './credits.json';
import errors from './errors.json';
import home from './home.json';
import invites from './invites.json';
import members from './members.json';
import messages from './messages.json';
import nav from './nav.json';
import permissions from './permissions.json';
import presence from './presence.json';
import runs from './runs.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import skills from './skills.json';
import tasks from './tasks.json';
import templates from './templates.json';
import validation from './validation.json';
import workspaces from './workspaces.json';

export default {
  activity,
  agentFiles,
  agents,
  attachments,
  auth,
  calls,
  channels,
  chat,
  common,
  computers,
  credits,
  errors,
  home,
  invites,
  members,
  messages,
  nav,
  permissions,
  presence,
  runs,
  saved,
  search,
  settings,
  skills,
  tasks,
  templates,
  validation,
  workspaces,
};
