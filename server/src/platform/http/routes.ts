import { PATH_PARAM, type Endpoint } from '@aiteam/contract/endpoint';
import { Id } from '@aiteam/contract/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Context } from '../context';
import { AppError, notFound, parseInput } from '../errors';
import type { Gate } from '../gate';
import type { Route } from '../module';
import type { SignedIn } from '../socket-types';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

/** A smaller answer arrives in one round trip either way. */
const COMPRESS_FROM_BYTES = 12_000;

const OpaqueParam = z.string().regex(/^[^\0]+$/);

export function paramsSchema({ path }: Endpoint): z.ZodObject {
  const names = [...path.matchAll(PATH_PARAM)].map(([, name = '']) => name);
  return z.object(Object.fromEntries(names.map((name) => [name, /^id$|Id$/.test(name) ? Id : OpaqueParam])));
}

export function addRoute(app: FastifyInstance, ctx: Context, gate: Gate, { endpoint, handle }: Route): void {
  const Params = paramsSchema(endpoint);
  const actors = new WeakMap<FastifyRequest, SignedIn>();

  app.route({
    method: endpoint.method,
    url: endpoint.path.replace(PATH_PARAM, ':$1'),
    config: { endpoint },
    // A large directory takes seconds on a slow link. Files are sent as they are, so that ranges work.
    compress: endpoint.response ? { threshold: COMPRESS_FROM_BYTES } : false,

    // Before the body is read, so that a stranger cannot make the server parse anything.
    async onRequest(request) {
      if (endpoint.access === 'public') return gate.throttle(request.ip);
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const actor = await gate.authenticate(token).catch(async (error: unknown) => {
        if (error instanceof AppError) await gate.throttle(request.ip);
        throw error;
      });
      actors.set(request, actor);
      return gate.throttle(actor.id);
    },

    async handler(request, reply) {
      const params = Params.safeParse(request.params).data;
      if (!params) throw notFound('Resource');
      const query = endpoint.query && parseInput(endpoint.query, request.query);
      const body = endpoint.body && parseInput(endpoint.body, request.body ?? {});
      reply.code(endpoint.status ?? 200).header('cache-control', 'no-store');

      const result = await handle({
        ctx,
        actor: actors.get(request),
        params,
        query,
        body,
        request,
        reply,
      } as never);
      // Parsing drops every field that the contract does not name.
      return endpoint.response ? endpoint.response.parse(result) : reply;
    },
  });
}
