import type { ErrorCode } from './generated';
import { zApiError } from './generated/zod.gen';

/** The server's error codes, and the two ways in which no answer arrives. */
export type FailureCode = ErrorCode | 'network' | 'timeout';

export class ApiFailure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = 'ApiFailure';
  }
}

/** Converts an HTTP error response. A body that is not the API's own comes from a proxy. */
export function parseFailure(status: number, body: unknown, retryAfter: unknown): ApiFailure {
  const { data } = zApiError.safeParse(body);
  if (data) return new ApiFailure(data.code, data.message, Number(retryAfter) || undefined);
  return new ApiFailure(
    status === 413 ? 'payload_too_large' : 'unavailable',
    `HTTP ${status} without an API error body`,
  );
}

export function getFailureCode(error: unknown): FailureCode {
  return error instanceof ApiFailure ? error.code : 'internal_error';
}

/** Reports whether the same request may succeed later, and may have reached the server. */
export function isTransientFailure(error: unknown): boolean {
  return error instanceof ApiFailure && ['network', 'timeout', 'unavailable', 'internal_error'].includes(error.code);
}
