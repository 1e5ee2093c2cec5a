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

export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError ? error : new ApiError('failed');
}

/** Whether a failed decode is the server's final answer about the VIN. */
export function isUnsupportedVinError(error: unknown): boolean {
  return ['not_found', 'invalid'].includes(toApiError(error).kind);
}
