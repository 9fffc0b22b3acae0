import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const APP = path.join(ROOT, 'app');
export const DIST = path.join(ROOT, 'dist');
export const BUILT_COMMAND = path.join(DIST, 'aiteam.js');
