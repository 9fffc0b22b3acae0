import { PATH_PARAM, type Endpoint } from '@aiteam/contract/endpoint';
import { errorStatus } from '@aiteam/contract/errors';
import { AxiosError } from 'axios';
import { ApiError } from '@/api/errors';

let routes = [];
let calls = [];

function paramsIn(url, { path }) {
  const match = new RegExp(`^${path.replace(PATH_PARAM, '(?<$1>[^/]+)')}$`).exec(url);
  return match && { ...match.groups };
}

const isFor = (endpoint, { method, url }) =>
  endpoint.method === method.toUpperCase() && paramsIn(url, endpoint);

const inputOf = (endpoint, { url, params, data }) => ({
  params: paramsIn(url, endpoint),
  query: params,
  body: typeof data === 'string' ? JSON.parse(data) : data,
});

function failure({ code, message, details }, config) {
  if (code === 'offline') return new AxiosError(message, 'ERR_NETWORK', config);
  if (code === 'timeout') return new AxiosError(message, 'ETIMEDOUT', config);
  const response = {
    status: errorStatus[code],
    data: { error: { code, message, details } },
    headers: {},
    config,
  };
  return new AxiosError(message, 'ERR_BAD_REQUEST', config, null, response);
}

/** Takes the place of axios's transport. A route with no answer is not found. */
export async function fakeAdapter(config) {
  calls.push(config);
  const route = routes.findLast(({ endpoint }) => isFor(endpoint, config));
  try {
    if (!route) throw new ApiError('not_found');
    const { endpoint, answer } = route;
    const data = typeof answer === 'function' ? await answer(inputOf(endpoint, config)) : answer;
    return { status: 200, data: JSON.stringify(data), headers: {}, config };
  } catch (error) {
    throw error instanceof ApiError ? failure(error, config) : error;
  }
}

export const fakeApi = {
  /** `answer` is the response, or a function of `{params, query, body}` that returns one. */
  on(endpoint: Endpoint, answer) {
    routes.push({ endpoint, answer });
  },
  fail(endpoint: Endpoint, code: ApiError['code'], details = {}) {
    fakeApi.on(endpoint, () => Promise.reject(new ApiError(code, details)));
  },
  callsTo: (endpoint: Endpoint) =>
    calls.filter((call) => isFor(endpoint, call)).map((call) => inputOf(endpoint, call)),
  reset() {
    routes = [];
    calls = [];
  },
};
