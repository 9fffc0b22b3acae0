import type { IceServer } from '@aiteam/contract/calls';
import * as z from 'zod';

// Stricter than a URL, because an address that WebRTC refuses would fail every call.
const address = z
  .string()
  .regex(
    /^(stuns?:[^\s/?@]+|turns?:[^\s/?@]+(\?transport=(udp|tcp))?)$/,
    'must be like stun:host:3478 or turn:host:3478',
  );

const server = z
  .strictObject({
    urls: z.preprocess((urls) => [urls].flat(), z.array(address).min(1)),
    username: z.string().optional(),
    credential: z.string().optional(),
  })
  .refine(
    ({ urls, username, credential }) =>
      (username && credential) || urls.every((url) => url.startsWith('stun')),
    'needs a username and a credential for TURN',
  );

export const iceServers: z.ZodType<IceServer[]> = z.array(server, 'must be a JSON list');
