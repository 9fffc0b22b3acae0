import { program } from 'commander';
import { serverCommands } from './commands';

serverCommands(program);
await program.parseAsync();
