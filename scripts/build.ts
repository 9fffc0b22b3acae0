import { Argument, program } from 'commander';
import { build, STEP_NAMES } from './build/all';
import { main } from './support/tools';

await program
  .name('npm run build --')
  .description('Build whatever has changed into dist')
  .addArgument(new Argument('[parts...]').choices(STEP_NAMES).default(STEP_NAMES))
  .action((parts: string[]) => main(() => build(parts)))
  .parseAsync();
