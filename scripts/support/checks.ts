import { describeFailure } from './tools';

export type Checks = Record<string, () => Promise<unknown>>;

/** Runs every check, even after one fails, then prints a summary and sets the exit status. */
export async function runChecks(checks: Checks): Promise<void> {
  const summary: string[] = [];
  for (const [name, check] of Object.entries(checks)) {
    console.log(`\n▶ ${name}`);
    const started = Date.now();
    let outcome = 'passed';
    try {
      await check();
    } catch (error) {
      console.error(describeFailure(error));
      outcome = 'FAILED';
      process.exitCode = 1;
    }
    summary.push(`${outcome}  ${name} (${Math.round((Date.now() - started) / 1000)} s)`);
  }
  console.log(`\n${summary.join('\n')}`);
}
