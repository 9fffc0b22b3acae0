import {
  pathTo,
  type BodyInput,
  type Endpoint,
  type ParamsOf,
  type QueryInput,
  type ResponseOf,
} from '@aiteam/contract/endpoint';
import type { ErrorEnvelope } from '@aiteam/contract/errors';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { useSession } from '@/state/session';
import { ApiError } from './errors';
import { serverAddress } from './server';

export const TIMEOUT_MS = 15_000;

/** A part of a call, which may be left out when nothing in it is required. */
export type Part<Name extends string, Value> = [Value] extends [undefined]
  ? { [Key in Name]?: undefined }
  : Record<never, never> extends Value
    ? { [Key in Name]?: Value }
    : { [Key in Name]: Value };

export type Target<E extends Endpoint> = Part<'params', ParamsOf<E>> & Part<'query', QueryInput<E>>;
export type Input<E extends Endpoint> = Target<E> & Part<'body', BodyInput<E>>;

/** A last argument that is optional exactly when all of its fields are. */
export type Args<Options> = Record<never, never> extends Options ? [options?: Options] : [options: Options];

/** A call with its endpoint's types erased, as the plumbing sees it. */
export interface Call {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  signal?: AbortSignal;
}

export const http = create({ timeout: TIMEOUT_MS, transitional: { clarifyTimeoutError: true } });

function toApiError(error: unknown): unknown {
  if (isCancel(error)) return new ApiError('cancelled');
  if (!isAxiosError<Partial<ErrorEnvelope> | undefined>(error)) return error;
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'offline');
  const refusal = error.response.data?.error;
  if (refusal?.code) return new ApiError(refusal.code, refusal.details, refusal.message);
  // With no envelope, the answer came from a proxy in front of the server.
  return new ApiError(error.response.status === 413 ? 'too_large' : 'unavailable');
}

export async function send<Answer>(
  endpoint: Endpoint,
  { params = {}, query, body, signal }: Call = {},
  config: AxiosRequestConfig = {},
): Promise<Answer> {
  const token = useSession.getState().session?.token;
  try {
    const response = await http.request<Answer>({
      ...config,
      baseURL: serverAddress(),
      method: endpoint.method,
      url: pathTo(endpoint, params),
      params: query,
      data: body ?? (endpoint.body && {}),
      signal,
      headers: {
        Authorization: token && `Bearer ${token}`,
        // Left alone, axios labels a POST with no body as a form, which the server refuses.
        ...(!endpoint.body && !endpoint.upload && { 'Content-Type': false }),
        ...config.headers,
      },
    });
    return response.data;
  } catch (thrown) {
    const error = toApiError(thrown);
    const expired =
      error instanceof ApiError && error.code === 'unauthenticated' && endpoint.access !== 'public';
    // A late answer to an earlier session must not end this one.
    if (expired && token === useSession.getState().session?.token) useSession.setState({ session: null });
    throw error;
  }
}

/** Calls a route of the contract, and throws an `ApiError` when it fails. */
export function request<E extends Endpoint>(
  endpoint: E,
  ...[input]: Args<Input<E> & { signal?: AbortSignal }>
): Promise<ResponseOf<E>> {
  return send(endpoint, input as Call | undefined);
}
