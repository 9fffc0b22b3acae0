import * as z from 'zod';

/** People are active or away. Agents are active, busy or offline. */
export const Presence = z.enum(['active', 'away', 'busy', 'offline']);
export type Presence = z.infer<typeof Presence>;
