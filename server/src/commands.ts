import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { readConfig, type Config } from './platform/config';
import { SetupError } from './platform/errors';

/** Runs a command with the settings, and prints a fault in the set-up as one line. */
function withConfig<Args extends unknown[]>(run: (config: Config, ...args: Args) => Promise<void>) {
  return async (...args: Args): Promise<void> => {
    try {
      if (existsSync('.env')) process.loadEnvFile('.env');
      await run(readConfig(process.env), ...args);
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

export function serverCommands(program: Command): void {
  program
    .command('serve')
    .description('Serve the API, the sockets and the web app. Settings come from the environment or .env')
    .action(withConfig(serve));
  program
    .command('doctor')
    .description('Try the configured model, and say what is wrong')
    .action(withConfig(doctor));
  program
    .command('backup')
    .description(
      'Write the database and the files to one zip. With the embedded database, stop the server first',
    )
    .argument('<file>', 'the zip to make')
    .action(
      withConfig(async (config, file: string) =>
        (await import('./backup/commands')).backupCommand(config, file),
      ),
    );
  program
    .command('restore')
    .description('Fill a new data folder, or an empty PostgreSQL database, from a backup')
    .argument('<file>', 'a zip made by "aiteam backup"')
    .action(
      withConfig(async (config, file: string) =>
        (await import('./backup/commands')).restoreCommand(config, file),
      ),
    );
}
