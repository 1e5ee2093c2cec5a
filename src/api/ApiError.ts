export type FailureKind =
  'offline' | 'unreachable' | 'timeout' | 'not_found' | 'invalid' | 'failed';

/** A failed request. It omits the URL, which may hold a VIN or coordinates. */
export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly body?: unknown,
  ) {
    super(`API request failed: kind=${kind}`);
  }
}
