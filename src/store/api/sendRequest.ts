import axios, { isAxiosError, type AxiosResponse } from 'axios';

import { createLocalError, type ApiError } from './apiError';
import type { Problem } from './endpoints.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiRequest {
  url: string;
  method?: string;
  body?: unknown;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  responseType?: 'json' | 'arraybuffer';
}

export interface Connection {
  apiUrl: string;
  token: string | null;
}

export interface ResponseMeta {
  etag: string | null;
}

export type ApiResult =
  { data: unknown; error?: undefined; meta: ResponseMeta } | { data?: undefined; error: ApiError };

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body;
}

function createResponseError({ status, data }: AxiosResponse<unknown>): ApiError {
  const problem = isProblem(data) ? data : null;
  // A proxy with a lower body limit than the server's answers 413 with a page of its own.
  const defaultCode = status === 413 ? 'payload_too_large' : 'unknown';
  return { status, code: problem?.code ?? defaultCode, problem };
}

/**
 * Sends one request. It times out after `REQUEST_TIMEOUT_MS` without progress. axios's own
 * `timeout` counts the whole request, which would stop a large upload on a slow network.
 */
export async function sendRequest(connection: Connection, request: ApiRequest): Promise<ApiResult> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimer();
  try {
    const response = await axios.request<unknown>({
      baseURL: connection.apiUrl,
      url: request.url,
      method: request.method,
      params: request.params,
      data: request.body,
      headers: {
        ...request.headers,
        Authorization: connection.token ? `Bearer ${connection.token}` : undefined,
      },
      responseType: request.responseType ?? 'json',
      // A captive portal answers 200 with HTML, which must not pass as data.
      transitional: { silentJSONParsing: false },
      signal: controller.signal,
      onUploadProgress: restartTimer,
      onDownloadProgress: restartTimer,
    });
    const etag: unknown = response.headers.etag;
    return { data: response.data, meta: { etag: typeof etag === 'string' ? etag : null } };
  } catch (error) {
    if (controller.signal.aborted) return { error: createLocalError('timeout') };
    if (!isAxiosError(error)) throw error;
    const isErrorResponse = error.response !== undefined && error.response.status >= 300;
    return {
      error: isErrorResponse
        ? createResponseError(error.response as AxiosResponse<unknown>)
        : createLocalError('network_error'),
    };
  } finally {
    clearTimeout(timer);
  }
}

/**
 * Sends a GET request that the server answers with 304 while `cachedData` is current. The ETag is
 * added to the returned data, so that it is cached and saved on the phone together with it.
 */
export async function sendConditionalRequest(
  connection: Connection,
  request: ApiRequest,
  cachedData: unknown,
): Promise<ApiResult> {
  const etag = (cachedData as Partial<ResponseMeta> | undefined)?.etag ?? undefined;
  const headers = { ...request.headers, 'If-None-Match': etag };
  const result = await sendRequest(connection, { ...request, headers });
  if (etag && result.error?.status === 304) return { data: cachedData, meta: { etag } };
  if (result.error) return result;
  return { ...result, data: { ...(result.data as object), etag: result.meta.etag } };
}
