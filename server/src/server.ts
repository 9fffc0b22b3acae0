import type { AddressInfo } from 'node:net';
import type { FastifyInstance } from 'fastify';
import { authenticate } from './auth/sessions';
import { createModules } from './modules';
import { systemClock, type Clock } from './platform/clock';
import { linkProcesses } from './platform/cluster/link';
import type { Config } from './platform/config';
import type { Context } from './platform/context';
import { openDataFolder } from './platform/data-folder';
import { databaseOn } from './platform/database/connection';
import { openDatabase } from './platform/database/open';
import { SetupError } from './platform/errors';
import { rateLimit, type Gate } from './platform/gate';
import { closeHttp, createHttpApp, serveHttp } from './platform/http/app';
import { createLogger } from './platform/log';
import type { Stop } from './platform/module';
import { createIo, serveSockets } from './platform/sockets';

export interface RunningServer {
  url: string;
  ctx: Context;
  stop(): Promise<void>;
}

export async function startServer(config: Config, clock: Clock = systemClock): Promise<RunningServer> {
  const log = createLogger(config);
  const { secret } = await openDataFolder(config.DATA_DIR);
  const { pool, close } = await openDatabase(config, log);
  const http = createHttpApp(config);
  const io = createIo(http.server);
  const link = await linkProcesses({ config, log, io }).catch(async (error: unknown) => {
    await close();
    throw error;
  });
  const { requireLink } = link;
  const ctx: Context = {
    config,
    clock,
    log,
    io,
    requireLink,
    pool,
    db: databaseOn(pool),
    secret,
    listeners: new Map(),
  };

  const moduleStops: Stop[] = [];
  async function stop(): Promise<void> {
    // Closing the transport, unlike `disconnect`, makes clients reconnect.
    io.engine.close();
    await closeHttp(http);
    for (const stopModule of moduleStops.reverse()) await stopModule();
    await link.close();
    await close();
  }

  try {
    const modules = createModules(ctx);
    for (const { hook, listen } of modules.flatMap((module) => module.listeners ?? [])) {
      ctx.listeners.set(hook, [...(ctx.listeners.get(hook) ?? []), listen]);
    }
    const gate: Gate = {
      authenticate: (token) => authenticate(ctx, token),
      throttle: rateLimit(config.RATE_LIMIT_PER_MINUTE, 60),
    };
    serveSockets(ctx, gate, modules);
    await serveHttp(
      http,
      ctx,
      gate,
      modules.flatMap((module) => module.routes ?? []),
    );
    for (const module of modules) if (module.start) moduleStops.push(await module.start(ctx));
    return { url: await listen(http, config), ctx, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

async function listen(http: FastifyInstance, { HOST, PORT }: Config): Promise<string> {
  await http.ready();
  await http.listen({ host: HOST, port: PORT, backlog: 4096 }).catch(({ code }: NodeJS.ErrnoException) => {
    throw new SetupError(
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${HOST} port ${PORT} (${code}). Check HOST and PORT.`,
    );
  });
  const { port } = http.server.address() as AddressInfo;
  const host = ['0.0.0.0', '::'].includes(HOST) ? '127.0.0.1' : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
