import { create as createAxios } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;
export const MAX_RESPONSE_BYTES = 5_000_000;

export type HttpResponse = { status: number; etag: string | null; body: unknown };

type RequestOptions = { params?: Record<string, string>; headers?: Record<string, string> };

export interface HttpClient {
  /** Resolves with any status, or with null after a network error, timeout or oversized body. */
  get(path: string, options?: RequestOptions): Promise<HttpResponse | null>;
}

type ClientOptions = { baseUrl: string; timeoutMs?: number; headers?: Record<string, string> };

export function createHttpClient({
  baseUrl,
  timeoutMs = REQUEST_TIMEOUT_MS,
  headers,
}: ClientOptions): HttpClient {
  const axios = createAxios({
    baseURL: baseUrl,
    withCredentials: false,
    // The system's HTTP cache is unencrypted and outlives "Delete all my data".
    headers: { ...headers, 'Cache-Control': 'no-store' },
    validateStatus: () => true,
  });

  return {
    async get(path, options) {
      // On iOS, axios' `timeout` limits idle time only.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeoutMs);
      try {
        const response = await axios.get<unknown>(path, {
          ...options,
          signal: controller.signal,
          // The XMLHttpRequest adapter, which phones use, ignores `maxContentLength`.
          onDownloadProgress: ({ loaded, total = 0 }) => {
            if (Math.max(loaded, total) > MAX_RESPONSE_BYTES) controller.abort();
          },
        });
        const etag: unknown = response.headers.etag;
        return {
          status: response.status,
          etag: typeof etag === 'string' ? etag : null,
          body: response.data,
        };
      } catch {
        return null;
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
