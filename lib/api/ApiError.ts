import type { ErrorCode, Schemas } from '@/lib/api/types';

/** `unreachable` is the app's own code for a request that got no reply from the server. */
export type ApiErrorCode = ErrorCode | 'unreachable';

type ErrorBody = Omit<Schemas['Error'], 'code'> & { code: ApiErrorCode };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(body: ErrorBody, options?: ErrorOptions) {
    super(body.message, options);
    this.name = 'ApiError';
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.retryAfterSeconds = body.retryAfterSeconds;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

export function createUnreachableError(cause: unknown): ApiError {
  return new ApiError({ code: 'unreachable', message: 'The server did not reply' }, { cause });
}

/** A body that is not the API's error format came from a proxy or a captive portal. */
export function parseErrorBody(text: string): ApiError {
  try {
    const body: Partial<Schemas['Error']> = JSON.parse(text);
    if (body.code !== undefined && body.message !== undefined) {
      return new ApiError({ ...body, code: body.code, message: body.message });
    }
    return createUnreachableError(body);
  } catch (error) {
    return createUnreachableError(error);
  }
}
