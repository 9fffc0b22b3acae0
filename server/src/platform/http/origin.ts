import type { FastifyRequest } from 'fastify';
import type { Config } from '../config';

/** The address at which this caller reaches the server. */
export const callerOrigin = (config: Config, request: FastifyRequest): string =>
  config.PUBLIC_URL ?? `${request.protocol}://${request.host}`;

/** The address at which others reach this server, for links that leave the app. */
export const serverOrigin = (config: Config, request: FastifyRequest): string =>
  config.TRIAL_URL ?? callerOrigin(config, request);
