import type { Role } from '@aiteam/contract/members';
import { accessAsManager } from '../agents/policy';
import { accessWorkspace } from '../members/policy';
import type { Person } from '../platform/actor';
import type { Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { forbidden, found, notFound } from '../platform/errors';
import { findSkill, type StoredSkill } from './store';
import type { SkillRow } from './tables';

/** A member, at a workspace's library. Every member reads it and adds to it. */
export interface LibraryAccess {
  actor: Person;
  role: Role;
  workspaceId: string;
}

export type CustomSkill = StoredSkill & { row: SkillRow };

export async function accessLibrary(
  ctx: Context,
  actor: Person,
  workspaceId: string,
): Promise<LibraryAccess> {
  const { role } = await accessWorkspace(ctx, actor, workspaceId);
  return { actor, role, workspaceId };
}

/** Changes to a workspace's skills, and to who has them, take turns. */
export async function lockLibrary(ctx: Context, actor: Person, workspaceId: string): Promise<LibraryAccess> {
  const library = await accessLibrary(ctx, actor, workspaceId);
  await lockName(ctx, `skills:${workspaceId}`);
  return library;
}

export async function accessSkill(
  ctx: Context,
  { workspaceId }: LibraryAccess,
  name: string,
  version?: number,
): Promise<StoredSkill> {
  return found(await findSkill(ctx, workspaceId, name, version), 'Skill');
}

/** Holds for a skill and for an agent alike. */
export const controls = ({ actor, role }: LibraryAccess, { ownerId }: { ownerId: string }): boolean =>
  role === 'admin' || ownerId === actor.id;

export const mayEdit = (library: LibraryAccess, skill: StoredSkill): skill is CustomSkill =>
  skill.row !== null && controls(library, skill.row);

export async function accessAsEditor(
  ctx: Context,
  library: LibraryAccess,
  name: string,
): Promise<CustomSkill> {
  const skill = await accessSkill(ctx, library, name);
  if (mayEdit(library, skill)) return skill;
  throw forbidden(
    skill.row ? "Only the skill's owner or an admin may do this" : 'A built-in skill is changed as a copy',
  );
}

/** For a request that names both a workspace and an agent to give skills to. */
export async function checkAgentIn(
  ctx: Context,
  { actor, workspaceId }: LibraryAccess,
  agentId: string,
): Promise<void> {
  if ((await accessAsManager(ctx, actor, agentId)).workspaceId !== workspaceId) throw notFound('Agent');
}
