import {
  pathTo,
  type BodyInput,
  type Endpoint,
  type ParamsOf,
  type QueryInput,
  type ResponseOf,
} from '@aiteam/contract/endpoint';
import { ErrorEnvelope } from '@aiteam/contract/errors';

export interface ApiInput<E extends Endpoint> {
  params?: ParamsOf<E>;
  query?: QueryInput<E>;
  /** For an upload, the fields that go before the file. */
  body?: E extends { upload: object } ? Record<string, string> : BodyInput<E>;
  file?: File;
}

/** Calls a route and checks its answer against the contract. A refusal throws, with `status` and `code`. */
export type Api = <E extends Endpoint>(endpoint: E, input?: ApiInput<E>) => Promise<ResponseOf<E>>;

export function multipart(fields: object, file: File): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
  form.append('file', file);
  return form;
}

export function apiClient(origin: string, token?: string): Api {
  return async <E extends Endpoint>(endpoint: E, { params, query, body, file }: ApiInput<E> = {}) => {
    const url = new URL(pathTo(endpoint, params ?? ({} as ParamsOf<E>)), origin);
    for (const [name, value] of Object.entries(query ?? {})) url.searchParams.set(name, String(value));

    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !file && { 'content-type': 'application/json' }),
      },
      body: file ? multipart(body ?? {}, file) : JSON.stringify(body),
    });
    if (!response.ok) {
      const { error } = ErrorEnvelope.parse(await response.json());
      const summary = `${endpoint.method} ${url.pathname} answered ${response.status}: ${error.message}`;
      throw Object.assign(new Error(summary), {
        status: response.status,
        code: error.code,
        details: error.details,
      });
    }
    return (endpoint.response ? endpoint.response.parse(await response.json()) : response) as ResponseOf<E>;
  };
}
