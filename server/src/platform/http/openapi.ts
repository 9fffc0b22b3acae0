import type { Endpoint } from '@aiteam/contract/endpoint';
import { ErrorEnvelope } from '@aiteam/contract/errors';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { paramsSchema } from './routes';

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { summary, access = 'signedIn', query, body, upload, response, status = 200 } = endpoint;
  return {
    summary,
    security: access === 'public' ? [] : [{ bearer: [] }],
    params: paramsSchema(endpoint),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(endpoint.form && { consumes: ['application/x-www-form-urlencoded'] }),
    ...(upload && { consumes: ['multipart/form-data'], body: upload.fields.extend({ file: z.file() }) }),
    response: { [status]: response ?? z.file(), default: ErrorEnvelope },
    ...{ 'x-access': access },
  };
}

export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'AI Team', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(input) {
      const endpoint = input.route.config?.endpoint;
      const describe = (schema: FastifySchema) => jsonSchemaTransform({ ...input, schema });
      const described = describe(endpoint ? schemaOf(endpoint) : { hide: true });
      if (endpoint?.body && endpoint.upload) {
        const content = {
          'application/json': { schema: describe({ body: endpoint.body }).schema.body },
          'multipart/form-data': { schema: described.schema.body },
        };
        described.schema.body = { content };
      }
      return described;
    },
    transformObject: jsonSchemaTransformObject,
  });
  app.get('/openapi.json', () => app.swagger());
}
