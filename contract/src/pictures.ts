import * as z from 'zod';
import { limits } from './limits';

/** The `upload` of a route that sets a person's photo or a workspace's icon. */
export const pictureUpload = { fields: z.object({}), maxBytes: limits.pictureBytes };
