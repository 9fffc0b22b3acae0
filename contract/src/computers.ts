import * as z from 'zod';
import { endpoint } from './endpoint';
import { Id, line, listOf, Nothing, text, Timestamp } from './fields';
import { limits } from './limits';

export const PAIRING_CODE_LENGTH = 6;
export const PairingCode = z.string().regex(new RegExp(`^\\d{${PAIRING_CODE_LENGTH}}$`), 'Must be 6 digits');

/** What a connector says about itself. */
export const Machine = z.object({
  name: line(limits.computerName),
  system: z.enum(['macOS', 'Linux', 'Windows']),
  folder: text(limits.computerPath, 1),
});
export type Machine = z.infer<typeof Machine>;

export const Computer = Machine.extend({
  id: Id,
  ownerId: Id,
  online: z.boolean(),
  lastSeenAt: Timestamp.nullable(),
}).meta({ id: 'Computer' });
export type Computer = z.infer<typeof Computer>;

const Check = z
  .string()
  .describe('Shown by the connector and by the app, so that the owner can compare them');

export const AnsweringMachine = Machine.extend({ check: Check });
export type AnsweringMachine = z.infer<typeof AnsweringMachine>;

export const computerApi = {
  list: endpoint({
    method: 'GET',
    path: '/computers',
    summary: 'Your linked computers',
    response: listOf(Computer),
  }),
  pairingCode: endpoint({
    method: 'POST',
    path: '/computers/pairing-code',
    summary: 'Begin linking a computer. The code works once, for 10 minutes, and replaces your last one',
    response: z.object({ id: Id, code: PairingCode, expiresAt: Timestamp }),
    status: 201,
  }),
  pair: endpoint({
    method: 'POST',
    path: '/computers/pair',
    summary: "Answer a code, as a connector. The token opens only the connector's socket, once confirmed",
    access: 'public',
    body: Machine.extend({ code: PairingCode }),
    response: z.object({ token: z.string(), check: Check, ownerName: z.string() }),
  }),
  pairing: endpoint({
    method: 'GET',
    path: '/computers/{id}/pairing',
    summary: 'The machine that answered your code, if one has',
    response: z.object({ machine: AnsweringMachine.nullable() }),
  }),
  confirm: endpoint({
    method: 'POST',
    path: '/computers/{id}/confirm',
    summary: 'Confirm that the machine that answered is yours, which links it',
    response: Computer,
  }),
  unlink: endpoint({
    method: 'DELETE',
    path: '/computers/{id}',
    summary: 'Unlink a computer, or give up linking one. Its credential stops working at once',
    response: Nothing,
  }),
  ofAgent: endpoint({
    method: 'GET',
    path: '/agents/{id}/computer',
    summary: 'The computer that is attached to an agent',
    response: z.object({ computer: Computer.omit({ folder: true }).nullable() }),
  }),
};
