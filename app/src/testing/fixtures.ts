import { randomUUID } from 'node:crypto';

export const listOf = (items, nextCursor = null) => ({ items, nextCursor });

export const me = {
  id: randomUUID(),
  displayName: 'Ada',
  avatarUrl: null,
  authProvider: 'local',
  locale: 'en',
  theme: 'system',
};

export const buildWorkspace = (fields = {}) => ({
  id: randomUUID(),
  name: 'Design',
  iconUrl: null,
  creditBalance: 1000,
  creditFloor: 0,
  createdBy: me.id,
  requiresApproval: true,
  role: 'admin',
  unreadCount: 0,
  can: { manage: true },
  ...fields,
});

export const workspace = buildWorkspace();

export const buildMember = (fields = {}) => ({
  workspaceId: workspace.id,
  memberId: randomUUID(),
  memberType: 'person',
  role: 'member',
  displayName: 'Grace',
  avatarUrl: null,
  roleTitle: null,
  icon: null,
  presence: 'active',
  lastActiveAt: null,
  status: null,
  pausedBy: null,
  obstacle: null,
  presenceVersion: 0,
  joinedAt: '2027-01-01T09:00:00.000Z',
  leftAt: null,
  ...fields,
});

export const myMembership = buildMember({ memberId: me.id, displayName: me.displayName, role: 'admin' });
