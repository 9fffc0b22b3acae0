import type { creditApi, CreditPack, Credits } from '@aiteam/contract/credits';
import type { BodyOf } from '@aiteam/contract/endpoint';
import { accessAsAdmin } from '../members/policy';
import type { Person } from '../platform/actor';
import { transact, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { book, creditsOf } from './service';

/** The local store, which takes no payment. A paying one replaces these two functions. */
export const listPacks = (): CreditPack[] => [
  { id: 'small', credits: 1000 },
  { id: 'medium', credits: 5000 },
  { id: 'large', credits: 20_000 },
];

export function purchase(
  ctx: Context,
  actor: Person,
  workspaceId: string,
  { packId, clientId }: BodyOf<typeof creditApi.purchase>,
): Promise<Credits> {
  return transact(ctx, async (ctx) => {
    await accessAsAdmin(ctx, actor, workspaceId);
    const pack = found(
      listPacks().find(({ id }) => id === packId),
      'Pack',
    );
    await book(ctx, {
      workspaceId,
      delta: pack.credits,
      reason: 'purchase',
      onceKey: clientId,
      memberId: actor.id,
    });
    return creditsOf(ctx, workspaceId);
  });
}
