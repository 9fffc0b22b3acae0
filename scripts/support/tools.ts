import { execa, ExecaError } from 'execa';
import { APP, ROOT } from './paths';

/** Runs a tool from node_modules or PATH, showing its output. */
export const tool = execa({ cwd: ROOT, preferLocal: true, stdio: 'inherit' });

/** Runs in the app's folder, with Expo kept from contacting its makers. Only a failure shows its output. */
export const quietAppTool = execa({
  cwd: APP,
  preferLocal: true,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

export const appTool = quietAppTool({ stdio: 'inherit' });

/** What to tell a person about a failure: a tool's own output needs no stack trace. */
export function describeFailure(error: unknown): string {
  return error instanceof ExecaError ? error.message : String(error);
}

/** Runs a script's work, and ends with a plain message and status 1 if it fails. */
export async function main(work: () => Promise<unknown>): Promise<void> {
  try {
    await work();
  } catch (error) {
    console.error(describeFailure(error));
    process.exitCode = 1;
  }
}
