import {
  pathTo,
  type BodyInput,
  type Endpoint,
  type ParamsOf,
  type QueryInput,
  type ResponseOf,
} from '@aiteam/contract/endpoint';

export interface ApiInput<E extends Endpoint> {
  params?: ParamsOf<E>;
  query?: QueryInput<E>;
  /** For an upload, the fields that go before the file. */
  body?: E extends { upload: object } ? Record<string, string> : BodyInput<E>;
  file?: File;
}

/** Calls a route of the contract. It throws on a refusal, and on an answer that breaks the contract. */
export type Api = <E extends Endpoint>(endpoint: E, input?: ApiInput<E>) => Promise<ResponseOf<E>>;

function multipart(fields: object, file: File): FormData {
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
      throw new Error(
        `${endpoint.method} ${url.pathname} answered ${response.status}: ${await response.text()}`,
      );
    }
    return (endpoint.response ? endpoint.response.parse(await response.json()) : response) as ResponseOf<E>;
  };
}
