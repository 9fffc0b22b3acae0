import { serverStep } from './server';
import { runIfStale } from './step';
import { compressStep, webStep } from './web';

const STEPS = [serverStep, webStep, compressStep];
export const STEP_NAMES = STEPS.map(({ name }) => name);

/** Brings the named parts of dist up to date. */
export async function build(names: string[] = STEP_NAMES): Promise<void> {
  for (const step of STEPS) if (names.includes(step.name)) await runIfStale(step);
}
