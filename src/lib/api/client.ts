import axios, { type AxiosInstance, type AxiosResponse, isAxiosError } from 'axios';

import type { Endpoint, RequestOf, ResponseOf, Schemas } from './endpoints';
import { ApiError } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;
/** A slower response says too little about when the server read its clock. */
const MAX_CLOCK_SAMPLE_DURATION_MS = 1_000;

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onError?: (error: ApiError) => void;
}

interface RequestParts {
  path?: object;
  query?: object;
  body?: unknown;
}

interface RequestOptions {
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Calls the API. Every failure rejects with an ApiError. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private clockOffsetMs = 0;

  constructor(private readonly options: ApiClientOptions) {
    this.http = axios.create({
      baseURL: options.baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
      paramsSerializer: { indexes: null },
      validateStatus: (status) => status < 300 || status === 304,
    });
  }

  async call<E extends Endpoint>(
    endpoint: E,
    request: RequestOf<E>,
    options?: RequestOptions,
  ): Promise<ResponseOf<E>> {
    return (await this.sendRequest(endpoint, request as RequestParts, options)).data;
  }

  async sendRequest(
    endpoint: Endpoint,
    { path = {}, query, body }: RequestParts,
    options?: RequestOptions,
  ): Promise<AxiosResponse> {
    const [method, template] = endpoint.split(' ') as [string, string];
    const url = Object.entries(path).reduce(
      (text, [name, value]) => text.replace(`{${name}}`, encodeURIComponent(value)),
      template,
    );
    const startTime = Date.now();
    try {
      const response = await this.http.request({ method, url, params: query, data: body, ...options });
      this.updateClockOffset(Number(response.headers['x-server-time']), startTime);
      return response;
    } catch (cause) {
      const error = toApiError(cause);
      this.options.onError?.(error);
      throw error;
    }
  }

  /** Returns the server's time in milliseconds, so that phones with different clocks agree. */
  getServerTime(): number {
    return Date.now() + this.clockOffsetMs;
  }

  private updateClockOffset(serverTime: number, startTime: number): void {
    const durationMs = Date.now() - startTime;
    if (serverTime && durationMs < MAX_CLOCK_SAMPLE_DURATION_MS) {
      this.clockOffsetMs = Math.round(serverTime - (startTime + durationMs / 2));
    }
  }
}

function toApiError(cause: unknown): ApiError {
  if (!isAxiosError<Partial<Schemas['ErrorBody']> | undefined>(cause)) throw cause;
  const { response, code } = cause;
  if (response?.data?.error) return new ApiError(response.data.error, response.status, response.data.detail);
  // A response without the API's error body came from a proxy, and says nothing about the request.
  if (response) return new ApiError('unavailable', null);
  return new ApiError(code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'network', null);
}
