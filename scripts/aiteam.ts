#!/usr/bin/env node
import { connectorCommands } from '@aiteam/connector/commands';
import { serverCommands } from '@aiteam/server/commands';
import { program } from 'commander';
import { description, version } from '../package.json';

program.name('aiteam').description(description).version(version).showHelpAfterError();
serverCommands(program);
connectorCommands(program);

await program.parseAsync();
