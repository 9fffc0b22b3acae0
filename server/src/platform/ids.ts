import { createHash, randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids sort by time, which keeps indexes compact and lets a list page by id. */
export const newId = (): string => v7();

export const newSecret = (): string => randomBytes(32).toString('base64url');

/** Secrets are stored only in this form. They are random, so a fast hash is enough. */
export const hashSecret = (secret: string): string => createHash('sha256').update(secret).digest('base64url');
