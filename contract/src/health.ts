import * as z from 'zod';
import { endpoint } from './endpoint';

const Health = z.object({ status: z.literal('ok') });

export const healthApi = {
  ready: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when the server and its database are ready',
    access: 'public',
    response: Health,
  }),
  live: endpoint({
    method: 'GET',
    path: '/health/live',
    summary: 'Answers 200 while the process runs',
    access: 'public',
    response: Health,
  }),
};
