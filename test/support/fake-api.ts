import { AxiosError, type AxiosAdapter } from 'axios';

import type { ErrorCode } from '@/services/api/generated';
import type { HttpTransport, StreamResponse } from '@/services/http-transport';

const BASE_URL = 'https://medley.test';

export interface FakeRequest {
  /** The method and path, such as "GET /account". */
  route: string;
  query: URLSearchParams;

  body: any;
}

/** Returns the response's JSON body, an ErrorResponse or a FakeEventStream. */
type Handler = (request: FakeRequest) => unknown;

export class ErrorResponse {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly message = '',
  ) {}
}

/** An event stream that a test writes to while the app reads it. */
export class FakeEventStream {
  private controller!: ReadableStreamDefaultController<Uint8Array>;
  readonly body = new ReadableStream<Uint8Array>({ start: (controller) => void (this.controller = controller) });

  sendBytes(bytes: Uint8Array) {
    this.controller.enqueue(bytes);
    return this;
  }

  send(name: string, data: unknown) {
    return this.sendBytes(new TextEncoder().encode(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`));
  }

  close() {
    this.controller.close();
    return this;
  }
}

/** Answers the app's requests from handlers, and records them. */
export class FakeApi {
  readonly requests: FakeRequest[] = [];
  isReachable = true;
  private readonly handlers = new Map<string, Handler>();

  readonly transport: HttpTransport = {
    baseUrl: BASE_URL,
    adapter: (config) => this.answerAxios(config),
    fetchStream: (url, { method, body }) => this.answerStream(method, url, body),
  };

  /** A path segment of `*` matches any one segment. A later handler takes precedence. */
  on(route: string, handler: Handler) {
    this.handlers.delete(route);
    this.handlers.set(route, handler);
    return this;
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => matchesRoute(route, request.route));
  }

  private async handle(method: string, url: string, body: unknown) {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    const { pathname, searchParams } = new URL(url, BASE_URL);
    const route = `${method.toUpperCase()} ${pathname}`;
    const request = { route, query: searchParams, body: typeof body === 'string' ? JSON.parse(body) : body };
    this.requests.push(request);
    const handler = [...this.handlers].findLast(([pattern]) => matchesRoute(pattern, route))?.[1];
    return handler ? handler(request) : new ErrorResponse(404, 'not_found', route);
  }

  private async answerAxios(config: Parameters<AxiosAdapter>[0]) {
    const data = await this.handle(config.method ?? 'GET', config.url ?? '', config.data);
    const response = { data, status: 200, statusText: '', headers: {}, config };
    if (!(data instanceof ErrorResponse)) return response;
    throw new AxiosError('HTTP error', AxiosError.ERR_BAD_REQUEST, config, undefined, {
      ...response,
      status: data.status,
    });
  }

  private async answerStream(method: string, url: string, body?: string) {
    const result = await this.handle(method, url, body);
    const isStream = result instanceof FakeEventStream;
    return {
      ok: isStream,
      status: result instanceof ErrorResponse ? result.status : 200,
      headers: new Headers(),
      body: isStream ? result.body : null,
      json: async () => result,
    } as StreamResponse;
  }
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}
