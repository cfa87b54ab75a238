import axios, { AxiosError } from 'axios';

import { buildTokens, CATALOG, DASHBOARD, PROFILE } from './records';

const DEFAULT_HANDLERS = {
  'GET /health': () => ({ service: 'kilotill' }),
  'POST /auth/login': () => buildTokens(),
  'POST /auth/refresh': () => buildTokens(),
  'POST /auth/logout': () => null,
  'GET /profile': () => PROFILE,
  'GET /catalog': () => CATALOG,
  'GET /time-entries/summary': () => ({ openEntry: null }),
  'GET /dashboard': () => DASHBOARD,
};

const realAdapter = axios.defaults.adapter;
afterEach(() => {
  axios.defaults.adapter = realAdapter;
});

/**
 * Answers the requests of axios instances created afterwards. A handler, keyed by "METHOD /path",
 * takes `{ body, params, headers }` and returns the response body. `handlers` can be reassigned.
 * The handler `*` answers every other route.
 */
export function mockApi(overrides) {
  const handlers = { ...DEFAULT_HANDLERS, ...overrides };
  const requests = [];

  axios.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const { baseURL, params, headers } = config;
    const request = {
      route,
      baseURL,
      params,
      headers,
      body: JSON.parse(config.data ?? 'null'),
    };
    requests.push(request);
    try {
      const handler =
        handlers[route] ??
        handlers['*'] ??
        refuseWith(404, { code: 'not_found', message: route });
      return { config, status: 200, headers: {}, data: await handler(request) };
    } catch ({ message, response }) {
      throw new AxiosError(message, undefined, config, undefined, response);
    }
  };

  return {
    handlers,
    getRequests: route => requests.filter(request => request.route === route),
  };
}

/** Returns a handler that answers with an error status and body. */
export function refuseWith(status, data) {
  return () => {
    throw Object.assign(new Error(`status ${status}`), {
      response: { status, data },
    });
  };
}

export function dropRequest() {
  throw new Error('Network Error');
}
