import { AxiosError } from 'axios';
import { createApiClient } from '../../src/api/client';

/** The real API client on an adapter that answers by path. An unregistered path gives a 502. */
export function createFakeApi() {
  const handlers = new Map();
  const requests = [];

  const rejectWithStatus = (config, status, body = {}) =>
    Promise.reject(
      new AxiosError('Request failed', 'ERR_BAD_RESPONSE', config, null, {
        status,
        data: { section: 'test', error: 'upstream_failed', ...body },
      }),
    );

  const client = createApiClient('http://api.test', async (config) => {
    const url = new URL(config.url, config.baseURL);
    const parameters = Object.fromEntries(url.searchParams);
    requests.push({ path: url.pathname, parameters });
    const handler = handlers.get(url.pathname);
    if (!handler) return rejectWithStatus(config, 502);
    return { status: 200, headers: {}, config, data: await handler(parameters, config) };
  });

  return {
    client,
    requests,
    getRequests: (path) => requests.filter((request) => request.path === path),
    /** `body` is a value, or a function of the query parameters that may return a promise. */
    respondWith(path, body) {
      handlers.set(path, typeof body === 'function' ? body : () => body);
    },
    failWith(path, status, body) {
      handlers.set(path, (_, config) => rejectWithStatus(config, status, body));
    },
    failWithTimeout(path) {
      handlers.set(path, (_, config) =>
        Promise.reject(new AxiosError('Timeout', 'ETIMEDOUT', config)),
      );
    },
    /** Leaves requests to `path` pending, and returns the function that answers them with a body. */
    deferResponse(path) {
      let resolveResponse;
      const response = new Promise((resolve) => (resolveResponse = resolve));
      handlers.set(path, () => response);
      return resolveResponse;
    },
  };
}
