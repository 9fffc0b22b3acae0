import type { Command } from 'commander';
import type { ConnectOptions } from './connect';

export function connectorCommands(program: Command): void {
  program
    .command('connect')
    .summary('Let your agents work in one folder of this computer')
    .description(
      'Let your agents work in one folder of this computer. The first time, it asks for whatever the ' +
        'options leave out. After that it reconnects as the same computer.',
    )
    .option('--server <address>', "the server's address")
    .option('--code <digits>', 'the code from Members, Computers, Link computer')
    .option('--folder <path>', 'the folder that agents may work in')
    .option('--name <name>', 'what the app calls this computer (default: its host name)')
    .option('--relink', 'link afresh, in place of the saved link')
    .option('--allow-http', 'accept an unencrypted server on another machine')
    .action(async (options: ConnectOptions) => (await import('./connect')).connect(options));
}
