import * as z from 'zod';
import { endpoint } from './endpoint';
import { Id, listOf, Nothing, text, Timestamp } from './fields';
import { limits } from './limits';

export const ComputerPath = text(limits.computerPath, 1);
export const ComputerFileText = text(limits.computerFileText);
export const Command = text(limits.commandText, 1);

/** One thing that an agent does on a computer. Paths are relative to the linked folder. */
export const ComputerAction = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('list'), path: ComputerPath }),
  z.object({ kind: z.literal('read'), path: ComputerPath }),
  z.object({ kind: z.literal('write'), path: ComputerPath, content: ComputerFileText }),
  z.object({
    kind: z.literal('run'),
    command: Command,
    skill: z.string().nullable().describe('The skill whose files the command finds in SKILL_DIR'),
  }),
]);
export type ComputerAction = z.infer<typeof ComputerAction>;

export const Approval = z
  .object({
    id: Id,
    agentId: Id,
    askedBy: Id.describe('The person whose message or task led to it'),
    runId: Id.nullable().describe('Null when it comes from a conversation that you cannot see'),
    computerName: z.string(),
    folder: z.string(),
    action: ComputerAction,
    expiresAt: Timestamp,
  })
  .meta({ id: 'Approval' });
export type Approval = z.infer<typeof Approval>;

export const approvalApi = {
  list: endpoint({
    method: 'GET',
    path: '/workspaces/{id}/approvals',
    summary: 'What agents are waiting to do on your computers, oldest first',
    response: listOf(Approval),
  }),
  decide: endpoint({
    method: 'PATCH',
    path: '/approvals/{id}',
    summary: "Approve or deny one action, as the computer's owner",
    body: z.object({ state: z.enum(['approved', 'denied']) }),
    response: Nothing,
  }),
};
