import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

import type { Endpoint, ResponseOf } from '../lib/api/endpoints';
import { ApiError } from '../lib/api/errors';

export interface RecordedRequest {
  endpoint: string;
  url: string;
  query: any;
  body: any;
  headers: Record<string, unknown>;
}

/** A response body, or a function that returns one or throws an ApiError. */
export type FakeHandlers = {
  [E in Endpoint]?: ResponseOf<E> | ((request: RecordedRequest) => unknown);
};

function matchesEndpoint(endpoint: string, requestLine: string) {
  return new RegExp(`^${endpoint.replace(/\{\w+\}/g, '[^/]+')}$`).test(requestLine);
}

/**
 * Answers the requests of every ApiClient that is created afterwards. A request without a handler
 * fails as if the network were down, so an edit stays queued and visible.
 */
export function installFakeApi(initialHandlers: FakeHandlers = {}) {
  const handlers: Record<string, unknown> = { ...initialHandlers };
  const requests: RecordedRequest[] = [];

  axios.defaults.adapter = async (config: InternalAxiosRequestConfig) => {
    const requestLine = `${config.method?.toUpperCase()} ${config.url}`;
    const endpoint =
      requestLine in handlers
        ? requestLine
        : Object.keys(handlers).find((key) => matchesEndpoint(key, requestLine));
    const isJson = String(config.headers['Content-Type']).includes('json');
    const request = {
      endpoint: requestLine,
      url: config.url ?? '',
      query: config.params,
      body: isJson && config.data ? JSON.parse(config.data) : config.data,
      headers: config.headers.toJSON(),
    };
    requests.push(request);
    const response = { config, headers: {}, statusText: '' };
    try {
      if (!endpoint) throw new ApiError('network', null);
      const handler = handlers[endpoint];
      return {
        ...response,
        status: 200,
        data: typeof handler === 'function' ? await handler(request) : handler,
      };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      const data = { error: error.code, detail: error.detail };
      throw new AxiosError(
        error.message,
        'ERR',
        config,
        null,
        error.status ? { ...response, status: error.status, data } : undefined,
      );
    }
  };

  return {
    setHandlers: (nextHandlers: FakeHandlers) => void Object.assign(handlers, nextHandlers),
    getRequests: (endpoint: Endpoint) =>
      requests.filter((request) => matchesEndpoint(endpoint, request.endpoint)),
  };
}

/** Returns a handler that answers with an API error. */
export function createErrorHandler(status: number, code: string) {
  return () => {
    throw new ApiError(code, status);
  };
}
