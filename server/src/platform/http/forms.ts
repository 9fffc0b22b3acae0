import type { FastifyInstance } from 'fastify';
import { AppError } from '../errors';

/** Any site can make a browser post a form here, so only a route that expects one reads it. */
export function acceptForms(app: FastifyInstance): void {
  app.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (request, body, done) =>
      request.routeOptions.config.endpoint?.form
        ? done(null, Object.fromEntries(new URLSearchParams(body)))
        : done(new AppError('invalid_input', 'Send the body as JSON, with "Content-Type: application/json"')),
  );
}
