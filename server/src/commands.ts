import type { Command } from 'commander';
import { readConfig, type Config } from './platform/config';
import { SetupError } from './platform/errors';

/** Runs a command with the settings, and prints a fault in the set-up as one line. */
function withConfig<Args extends unknown[]>(run: (config: Config, ...args: Args) => Promise<void>) {
  return async (...args: Args): Promise<void> => {
    try {
      (await import('./platform/env-file')).loadEnvFile();
      const { DATA_DIR, CHECKOUT_DATA_DIR } = process.env;
      await run(readConfig({ ...process.env, DATA_DIR: DATA_DIR || CHECKOUT_DATA_DIR }), ...args);
    } catch (error) {
      // The system's own errors name the path and the cause.
      if (!(error instanceof SetupError || (error instanceof Error && 'syscall' in error))) throw error;
      console.error(error.message);
      process.exitCode = 1;
    }
  };
}

async function serve(config: Config): Promise<void> {
  const { startServer } = await import('./server');
  const server = await startServer(config);
  const stopRequested = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const { signInGreeting } = await import('./auth/greeting');
  for (const line of await signInGreeting(server.ctx)) console.log(line);
  console.log(`AI Team is running at ${config.PUBLIC_URL ?? server.url}/app`);
  await stopRequested;
  await server.stop();
  // The Redis adapter's reader would wait for ever for a Redis that is down.
  process.exit();
}

async function doctor(config: Config): Promise<void> {
  const { examineModel } = await import('./runs/doctor');
  await examineModel(config, console.log);
}

const settingsHelp = (...lines: string[]): string =>
  ['\nSettings, from the environment or .env (docs/self-hosting.md has them all):', ...lines].join('\n  ');

const STORAGE = [
  "DATA_DIR        the embedded database and the files (default: the user's data folder)",
  'DATABASE_URL    PostgreSQL, in place of the embedded database',
];
const LISTENING = [
  'PORT, HOST      where it listens (default: 3000 on 127.0.0.1)',
  'PUBLIC_URL      the address that others use, for a public server',
];
const MODEL = [
  'MODEL_BASE_URL  an OpenAI-compatible endpoint, such as http://localhost:11434/v1',
  "MODEL_NAME      the model's name there",
  'MODEL_API_KEY   its key, if it needs one',
];

export function serverCommands(program: Command): void {
  program
    .command('serve')
    .description('Serve the API, the sockets and the web app')
    .addHelpText('after', settingsHelp(...LISTENING, ...STORAGE, ...MODEL))
    .action(withConfig(serve));
  program
    .command('doctor')
    .description('Try the configured model, and say what is wrong')
    .addHelpText('after', settingsHelp(...MODEL))
    .action(withConfig(doctor));
  program
    .command('backup')
    .description(
      'Write the database and the files to one zip. With the embedded database, stop the server first',
    )
    .argument('<file>', 'the zip to make')
    .addHelpText('after', settingsHelp(...STORAGE))
    .action(
      withConfig(async (config, file: string) =>
        (await import('./backup/commands')).backupCommand(config, file),
      ),
    );
  program
    .command('restore')
    .description('Fill a new data folder, or an empty PostgreSQL database, from a backup')
    .argument('<file>', 'a zip made by "aiteam backup"')
    .addHelpText('after', settingsHelp(...STORAGE))
    .action(
      withConfig(async (config, file: string) =>
        (await import('./backup/commands')).restoreCommand(config, file),
      ),
    );
}
