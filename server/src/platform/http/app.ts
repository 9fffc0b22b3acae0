import { limits } from '@aiteam/contract/limits';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import { errorStatus } from '@aiteam/contract/errors';
import type { Config } from '../config';
import type { Context } from '../context';
import { AppError, notFound } from '../errors';
import { toRefusal, type Gate } from '../gate';
import type { Route } from '../module';
import { acceptForms } from './forms';
import { describeApi } from './openapi';
import { addRoute } from './routes';
import { serveWebApp } from './web-app';

const STOP_GRACE_MS = 8000;

function refuse(reply: FastifyReply, refusal: AppError): FastifyReply {
  const { retryAfterMs } = refusal.details;
  if (typeof retryAfterMs === 'number') reply.header('retry-after', Math.ceil(retryAfterMs / 1000));
  // A route that began to send a file has set headers that would mislabel this.
  reply.removeHeader('content-disposition').header('cache-control', 'no-store').type('application/json');
  return reply.code(errorStatus[refusal.code]).send(JSON.stringify(refusal.toEnvelope()));
}

/** Fastify's own refusals, such as malformed JSON, in our envelope. */
function fromFastify({ statusCode = 500, code, message }: FastifyError): AppError | undefined {
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = limits.jsonBodyBytes;
    return new AppError('too_large', `A request body can be at most ${limit} bytes`, { limit });
  }
  return statusCode < 500 ? new AppError('invalid_input', message) : undefined;
}

export const createHttpApp = (config: Config): FastifyInstance =>
  Fastify({
    bodyLimit: limits.jsonBodyBytes,
    // A public server stands behind the operator's proxy, on their own network.
    trustProxy: config.PUBLIC_URL ? 'loopback, uniquelocal' : false,
    // Its own refusal is not in our envelope, and the database stays open until the last answer.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) =>
      void refuse(reply, new AppError('invalid_input', error.message)),
  });

/** Lets the requests in flight finish. Node would then keep their connections open for more, so we close those. */
export async function closeHttp(app: FastifyInstance): Promise<void> {
  const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  await app.close();
  clearInterval(closingIdle);
  clearTimeout(deadline);
}

export async function serveHttp(
  app: FastifyInstance,
  ctx: Context,
  gate: Gate,
  routes: Route[],
): Promise<void> {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    // The rest of a refused upload is thrown away. Many clients read no answer until they have sent it all.
    request.raw.unpipe().resume();
    return refuse(reply, fromFastify(error) ?? toRefusal(ctx, error));
  });
  app.setNotFoundHandler((_request, reply) => refuse(reply, notFound('Route')));

  // Clients often label a request without a body as JSON, which Fastify's parser refuses.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );
  acceptForms(app);

  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        baseUri: ["'self'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
    // The sign-in popup has to reach the window that opened it.
    crossOriginOpenerPolicy: false,
    crossOriginResourcePolicy: { policy: 'same-site' },
    strictTransportSecurity: ctx.config.PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });
  if (ctx.config.DEV_ORIGIN) {
    await app.register(cors, {
      origin: ctx.config.DEV_ORIGIN,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
  // A page of messages or tasks takes about a millisecond in one call, and several through a stream.
  await app.register(compress, {
    global: false,
    globalDecompression: false,
    syncThreshold: 128 * 1024,
    zlibOptions: { level: 2 },
  });
  await app.register(multipart);
  await app.register(fastifyStatic, { serve: false });
  await describeApi(app);

  for (const route of routes) addRoute(app, ctx, gate, route);
  await app.register((scope) => serveWebApp(scope, ctx.config));
}
