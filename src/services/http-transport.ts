import { getAdapter, type AxiosAdapter } from 'axios';
import { fetch } from 'expo/fetch';

export interface StreamRequest {
  method: 'GET' | 'POST';
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export type StreamResponse = Pick<Response, 'ok' | 'status' | 'headers' | 'body' | 'json'>;

/** How requests reach the server. */
export interface HttpTransport {
  baseUrl: string;
  adapter: AxiosAdapter;
  fetchStream: (url: string, request: StreamRequest) => Promise<StreamResponse>;
}

export function createHttpTransport(): HttpTransport {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!baseUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  // XMLHttpRequest uploads a file by its URI, and only expo/fetch streams a response.
  return { baseUrl: baseUrl.replace(/\/$/, ''), adapter: getAdapter('xhr'), fetchStream: fetch };
}
