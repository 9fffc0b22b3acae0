#!/usr/bin/env node
import { serverCommands } from '@aiteam/server/commands';
import { program } from 'commander';
import { description, version } from '../package.json';

program.name('aiteam').description(description).version(version).showHelpAfterError();
serverCommands(program);

await program.parseAsync();
