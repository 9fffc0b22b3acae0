import type { ResponseOf } from '@aiteam/contract/endpoint';
import type { Invite, inviteApi, Letter } from '@aiteam/contract/invites';
import { limits } from '@aiteam/contract/limits';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import { wordsIn } from '../catalog/words';
import { sendMail } from '../mail/send';
import { accessWorkspace, lockRoster } from '../members/policy';
import type { Person } from '../platform/actor';
import { DAY, timestamp } from '../platform/clock';
import { transact, type Context } from '../platform/context';
import { lockName } from '../platform/database/locks';
import { AppError } from '../platform/errors';
import { newId } from '../platform/ids';
import { only } from '../platform/lists';
import { getUser } from '../users/service';
import { accessInvite, announceInvites, INVITE_LIFE_MS, presentInvite, stillWorks } from './invites';
import { invites } from './tables';
import { newToken } from './tokens';

type Created = ResponseOf<typeof inviteApi.create>;

interface Issue {
  actor: Person;
  workspaceId: string;
  origin: string;
}

const madeInLastDay = (ctx: Context, actor: Person, kind: Invite['kind']): SQL | undefined =>
  and(
    eq(invites.createdBy, actor.id),
    eq(invites.kind, kind),
    gt(invites.expiresAt, timestamp(ctx.clock, INVITE_LIFE_MS - DAY)),
  );

/** Leaving revokes a member's invites, so the two take turns. */
async function accessAsInviter(ctx: Context, { actor, workspaceId }: Issue): Promise<void> {
  await lockRoster(ctx, workspaceId);
  await accessWorkspace(ctx, actor, workspaceId);
}

async function insertInvite(
  ctx: Context,
  { actor, workspaceId, origin }: Issue,
  email?: string,
): Promise<Invite> {
  const rows = await ctx.db
    .insert(invites)
    .values({
      id: newId(),
      workspaceId,
      kind: email ? 'email' : 'link',
      email,
      token: newToken(),
      expiresAt: timestamp(ctx.clock, INVITE_LIFE_MS),
      createdBy: actor.id,
    })
    .returning();
  await announceInvites(ctx, workspaceId);
  return presentInvite(only(rows), origin);
}

export function inviteByLink(ctx: Context, issue: Issue, reuse = false): Promise<Created> {
  return transact(ctx, async (ctx) => {
    await accessAsInviter(ctx, issue);
    const isRecent = and(
      eq(invites.workspaceId, issue.workspaceId),
      madeInLastDay(ctx, issue.actor, 'link'),
      stillWorks(ctx),
    );
    const [recent] = reuse ? await ctx.db.select().from(invites).where(isRecent).limit(1) : [];
    const invite = recent ? presentInvite(recent, issue.origin) : await insertInvite(ctx, issue);
    return { ...invite, unsent: null };
  });
}

/** Keeps one member from using the operator's mail server for bulk mail. */
async function checkEmailAllowance(ctx: Context, actor: Person): Promise<void> {
  await lockName(ctx, `invite-emails:${actor.id}`);
  const limit = limits.inviteEmailsPerDay;
  if ((await ctx.db.$count(invites, madeInLastDay(ctx, actor, 'email'))) >= limit)
    throw new AppError('too_many_invites', `At most ${limit} email invites in 24 hours`, { limit });
}

async function writeLetter(ctx: Context, actor: Person, to: string, { token, url }: Invite): Promise<Letter> {
  const { invitedBy, workspaceName } = await accessInvite(ctx, token);
  const words = wordsIn((await getUser(ctx, actor.id)).locale);
  const values = { name: invitedBy, workspace: workspaceName, code: token, days: limits.inviteDays };
  const subject = words('inviteEmail.subject', values);
  const paragraphs = [
    subject,
    words('inviteEmail.open'),
    url,
    words('inviteEmail.code', values),
    words('inviteEmail.terms', values),
  ];
  return { to, subject, text: paragraphs.join('\n\n') };
}

export async function inviteByEmail(ctx: Context, issue: Issue, email: string): Promise<Created> {
  const { invite, letter } = await transact(ctx, async (ctx) => {
    await accessAsInviter(ctx, issue);
    await checkEmailAllowance(ctx, issue.actor);
    const invite = await insertInvite(ctx, issue, email);
    return { invite, letter: await writeLetter(ctx, issue.actor, email, invite) };
  });
  try {
    return { ...invite, unsent: (await sendMail(ctx, letter)) ? null : letter };
  } catch (error) {
    await ctx.db.delete(invites).where(eq(invites.id, invite.id));
    await announceInvites(ctx, invite.workspaceId);
    throw error;
  }
}
