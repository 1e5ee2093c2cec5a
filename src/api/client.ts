import axios, { type AxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { ApiError, type FailureKind } from './ApiError';

/** Longer than the server's 10 s deadline, so that its answer arrives first. */
const REQUEST_TIMEOUT_MS = 12_000;

const FAILURES_BY_STATUS: Record<number, FailureKind> = {
  404: 'not_found',
  422: 'invalid',
  504: 'timeout',
};

function isJsonObject(body: unknown): body is object {
  return typeof body === 'object' && body !== null;
}

function getFailureKind({ response, code }: AxiosError): FailureKind {
  if (!response) return code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
  // A 404 from a proxy says nothing about the vehicle.
  if (!isJsonObject(response.data) || !('section' in response.data)) return 'failed';
  return FAILURES_BY_STATUS[response.status] ?? 'failed';
}

/** Creates the client. Its requests resolve with a JSON body, or reject with an `ApiError`. */
export function createApiClient(
  baseURL: string,
  adapter?: CreateAxiosDefaults['adapter'],
): AxiosInstance {
  const client = axios.create({
    baseURL,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(
    (response) => {
      // A Wi-Fi portal answers any address with status 200 and an HTML page.
      if (!isJsonObject(response.data)) throw new ApiError('unreachable');
      return response;
    },
    (error: AxiosError) => {
      throw new ApiError(getFailureKind(error), error.response?.data);
    },
  );
  return client;
}
