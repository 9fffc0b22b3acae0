import type { RunFailure } from '@aiteam/contract/runs';
import { APICallError } from 'ai';
import { SECOND } from '../../platform/clock';
import { RunEnded } from './model';

/** A model call that went wrong. */
export class ModelFailure extends RunEnded {
  status?: number;
  /** The endpoint's own words. They can quote the key or the prompt, so they are never logged or stored. */
  said = '';
  /** Whether another try may go better, and how long the endpoint asked us to wait for it. */
  isPassing = false;
  retryAfterMs?: number;
  /** An estimate of what the endpoint charged for all the same. */
  tokens = 0;

  constructor(override readonly failure: RunFailure) {
    super('failed', failure);
  }
}

function retryAfterMs(
  { responseHeaders = {}, responseBody = '' }: APICallError,
  now: number,
): number | undefined {
  const header = responseHeaders['retry-after'] ?? '';
  // Google names its wait in the error's details.
  const inBody = /"retryDelay":\s*"([\d.]+)s"/.exec(responseBody)?.[1] ?? '';
  return [
    parseFloat(responseHeaders['retry-after-ms'] ?? ''),
    parseFloat(header) * SECOND,
    Date.parse(header) - now,
    parseFloat(inBody) * SECOND,
  ].find(Number.isFinite);
}

function kindOf({ statusCode: status, responseBody = '' }: APICallError): RunFailure {
  if (status === undefined) return 'model_unreachable';
  if (status === 429 && !responseBody.includes('insufficient_quota')) return 'model_busy';
  return status < 300 || status >= 500 || status === 408 || status === 409 ? 'model_error' : 'model_refused';
}

export function failureOf(error: unknown, now: number): ModelFailure {
  if (error instanceof ModelFailure) return error;
  if (!APICallError.isInstance(error)) {
    const said = error instanceof Error ? error.message : JSON.stringify(error);
    return Object.assign(new ModelFailure('model_error'), { said, isPassing: true });
  }
  const kind = kindOf(error);
  return Object.assign(new ModelFailure(kind), {
    status: error.statusCode,
    said: error.responseBody ?? error.message,
    isPassing: kind !== 'model_refused',
    retryAfterMs: retryAfterMs(error, now),
  });
}
