import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { assetDirs } from '../paths';

/** Expo names what it builds by content, so those files never change. */
const HASHED = /^(_expo\/static|assets)\//;
const FILE = /^[\w-]+\.\w+$/;

/** Serves the exported web app under `/app`. Any path that is not a file is one of its screens. */
export async function serveWebApp(app: FastifyInstance, config: Config): Promise<void> {
  const root = config.WEB_DIR ?? assetDirs.web;
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true, suppressWarning: true });

  app.get('/', (_request, reply) => reply.redirect('/app/'));
  app.get('/app', (_request, reply) => reply.sendFile('index.html'));
  app.get<{ Params: { '*': string } }>('/app/*', ({ params: { '*': path } }, reply) => {
    if (HASHED.test(path)) return reply.sendFile(path, { maxAge: '1y', immutable: true });
    return reply.sendFile(FILE.test(path) ? path : 'index.html');
  });
}
