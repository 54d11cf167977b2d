import { AxiosError, create, isAxiosError, isCancel } from 'axios';

import type { HttpTransport } from '../http-transport';
import { ApiFailure, parseFailure } from './failure';
import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiConnection {
  transport: HttpTransport;
  getToken(): string | undefined;
  /** Called when the server rejects the current token. */
  onUnauthorized(): void;
  /** Called when a request gets no answer from the API. */
  onUnreachable(): void;
}

let currentConnection: ApiConnection | undefined;

export function getConnection(): ApiConnection {
  if (!currentConnection) throw new Error('connectApi must be called before the first request');
  return currentConnection;
}

export function getAuthorization(): string {
  return `Bearer ${getConnection().getToken() ?? ''}`;
}

/** Passes failure to the connection's handlers, and returns it. */
export function reportFailure(failure: ApiFailure, sentAuthorization: unknown): ApiFailure {
  // A late answer to a previous session's request must not end the current session.
  if (failure.code === 'unauthorized' && sentAuthorization === getAuthorization()) getConnection().onUnauthorized();
  if (['network', 'timeout', 'unavailable'].includes(failure.code)) getConnection().onUnreachable();
  return failure;
}

function convertAxiosError({ response, code, message }: AxiosError): ApiFailure {
  if (response) return parseFailure(response.status, response.data, response.headers['retry-after']);
  return new ApiFailure(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', message);
}

/** Points the generated client and the event streams at a server. Their failures are ApiFailures. */
export function connectApi(connection: ApiConnection) {
  currentConnection = connection;
  const axios = create({ adapter: connection.transport.adapter, transitional: { clarifyTimeoutError: true } });
  axios.interceptors.request.use((request) => {
    request.headers.Authorization = getAuthorization();
    return request;
  });
  axios.interceptors.response.use(undefined, (error: unknown) => {
    if (!isAxiosError(error) || isCancel(error)) throw error;
    const axiosError: AxiosError = error;
    throw reportFailure(convertAxiosError(axiosError), axiosError.config?.headers.Authorization);
  });
  client.setConfig({ axios, baseURL: connection.transport.baseUrl, timeout: REQUEST_TIMEOUT_MS });
}
