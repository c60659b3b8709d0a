import createClient, { type Client } from 'openapi-fetch';

import {
  type ApiError,
  createUnreachableError,
  hasErrorCode,
  parseErrorBody,
} from '@/lib/api/ApiError';
import type { paths } from '@/lib/api/schema';

const REQUEST_TIMEOUT_MS = 15_000;

/** Every method rejects with an `ApiError` unless the reply is 2xx. */
export type ApiClient = Client<paths>;

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onError?(error: ApiError): void;
}

export function createApiClient({ baseUrl, token, onError }: ApiClientOptions): ApiClient {
  function rejectWith(error: ApiError): never {
    onError?.(error);
    throw error;
  }

  async function sendRequest(request: Request): Promise<Response> {
    const response = await fetchWithTimeout(request).catch((cause: unknown) =>
      rejectWith(createUnreachableError(cause)),
    );
    return response.ok ? response : rejectWith(parseErrorBody(await response.text()));
  }

  return createClient<paths>({
    baseUrl,
    headers: token === undefined ? {} : getAuthorizationHeaders(token),
    fetch: sendRequest,
  });
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Resolves to the body of a request whose operation has one. */
export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await request;
  if (data === undefined) {
    throw new Error('The response has no body');
  }
  return data;
}

/** Like `readBody`, but resolves to null when the server answers `not_found`. */
export function readOptionalBody<Body>(request: Promise<{ data?: Body }>): Promise<Body | null> {
  return readBody(request).catch((error: unknown) =>
    hasErrorCode(error, 'not_found') ? null : Promise.reject(error),
  );
}

/** The timeout covers the body too: on a weak connection a reply can stall after its headers. */
async function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request, { signal: controller.signal });
    return new Response((await response.text()) || null, { status: response.status });
  } finally {
    clearTimeout(timer);
  }
}
