import * as z from 'zod';
import { endpoint } from './endpoint';
import { Count, Id, listOf, pageQuery, text, Timestamp } from './fields';

export const Credits = z
  .object({
    balance: z.int32(),
    floor: Count.describe('Agents stop when the balance is at or below it'),
  })
  .meta({ id: 'Credits' });
export type Credits = z.infer<typeof Credits>;

export const isOutOfCredits = ({ balance, floor }: Credits): boolean => balance <= floor;

export const LedgerEntry = z.object({
  id: Id,
  delta: z.int32(),
  reason: z.enum(['welcome', 'purchase', 'agent_run']),
  memberId: Id.describe('The agent that ran, the buyer, or who made the workspace'),
  runId: Id.nullable(),
  createdAt: Timestamp,
});
export type LedgerEntry = z.infer<typeof LedgerEntry>;

export const CreditPack = z.object({ id: z.string(), credits: Count });
export type CreditPack = z.infer<typeof CreditPack>;

export const creditApi = {
  get: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/credits',
    summary: "A workspace's balance and floor",
    response: Credits,
  }),
  setFloor: endpoint({
    method: 'PATCH',
    path: '/workspaces/{id}/credits',
    summary: 'Set the floor',
    access: 'admin',
    body: z.object({ floor: Count }),
    response: Credits,
  }),
  ledger: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/credits/ledger',
    summary: 'Every change to the balance, newest first',
    query: pageQuery(Id),
    response: listOf(LedgerEntry),
  }),
  packs: endpoint({
    method: 'GET',
    path: '/credit-packs',
    summary: 'The packs on offer. They take no payment',
    response: listOf(CreditPack),
  }),
  purchase: endpoint({
    method: 'POST',
    path: '/workspaces/{id}/credits/purchases',
    summary: 'Add a pack, without payment',
    access: 'admin',
    body: z.object({
      packId: text(64, 1),
      clientId: text(100, 1).describe('Sending the same one again buys nothing more'),
    }),
    response: Credits,
  }),
};
