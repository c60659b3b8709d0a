import { TestSocket } from '@/dev/testing/server/TestSocket';
import { ApiError } from '@/lib/api/ApiError';
import type { paths } from '@/lib/api/schema';
import type { ErrorCode, Schemas, ServerEvent } from '@/lib/api/types';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonOf<Holder> = Holder extends { content: { 'application/json': infer Json } } ? Json : void;

type RequestOf<Operation> = Operation extends {
  parameters: { path?: infer Path; query?: infer Query };
  requestBody?: infer Body;
}
  ? { path: Path; query: NonNullable<Query>; body: JsonOf<Body> }
  : never;

type ReplyOf<Operation> = Operation extends { responses: infer Responses }
  ? JsonOf<Responses[Exclude<keyof Responses, 'default'>]>
  : never;

type Handler<Operation> = (
  request: RequestOf<Operation>,
) => ReplyOf<Operation> | Promise<ReplyOf<Operation>>;

export interface RecordedRequest {
  method: Method;
  route: keyof paths;
  path: Record<string, string>;
  /** Values are strings as sent; a repeated parameter is an array. */
  query: Record<string, string | string[]>;
  body: unknown;
}

interface Route {
  method: Method;
  route: keyof paths;
  pattern: RegExp;
  handler: (request: never) => unknown;
}

/** The in-memory server of the screen tests. Its handlers are typed by openapi.yaml. */
export class TestServer {
  readonly sockets = new Set<TestSocket>();
  isReachable = true;
  /** Receives each `message.send` frame. */
  onMessageSend?: (event: Schemas['MessageSendEvent'], socket: TestSocket) => void;
  private readonly routes: Route[] = [];
  private readonly requests: RecordedRequest[] = [];

  /** Replaces the global `fetch` and `WebSocket` with this server. */
  install(): void {
    Object.assign(globalThis, {
      fetch: (input: Request | string, init?: RequestInit) =>
        this.handleRequest(typeof input === 'string' ? new Request(input, init) : input),
      WebSocket: TestSocket.bind(null, this),
    });
  }

  /** Sets a route's handler; the latest one wins. A handler fails by throwing an `ApiError`. */
  setHandler<Path extends keyof paths, Verb extends Method>(
    method: Verb,
    route: Path,
    handler: Handler<paths[Path][Verb]>,
  ): void {
    const pattern = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, route, pattern, handler });
  }

  /** Makes a route fail. Returns a function that restores its previous handler. */
  setError(method: Method, route: keyof paths, code: ErrorCode, details: Partial<ApiError> = {}) {
    this.setHandler(method, route, () => {
      throw new ApiError({ message: code, ...details, code });
    });
    const [failingRoute] = this.routes;
    return () => void this.routes.splice(this.routes.indexOf(failingRoute as Route), 1);
  }

  getRequests(method: Method, route: keyof paths): RecordedRequest[] {
    return this.requests.filter((request) => request.method === method && request.route === route);
  }

  emit(event: ServerEvent): void {
    this.sockets.forEach((socket) => socket.emit(event));
  }

  closeSockets(code = 1006): void {
    this.sockets.forEach((socket) => socket.closeFromServer(code));
  }

  private async handleRequest(request: Request): Promise<Response> {
    if (!this.isReachable) {
      throw new TypeError('Network request failed');
    }
    const url = new URL(request.url);
    const pathname = decodeURIComponent(url.pathname);
    const method = request.method.toLowerCase() as Method;
    const match = this.routes.find(
      (route) => route.method === method && route.pattern.test(pathname),
    );
    if (match === undefined) {
      return createErrorResponse(new ApiError({ code: 'not_found', message: pathname }));
    }

    const isJson = request.headers.get('Content-Type') === 'application/json';
    const recorded: RecordedRequest = {
      method,
      route: match.route,
      path: { ...match.pattern.exec(pathname)?.groups },
      query: readQuery(url.searchParams),
      body: isJson ? await request.json() : undefined,
    };
    this.requests.push(recorded);

    try {
      const reply = await match.handler(recorded as never);
      return reply === undefined
        ? new Response(null, { status: 204 })
        : new Response(JSON.stringify(reply));
    } catch (error) {
      if (error instanceof ApiError) {
        return createErrorResponse(error);
      }
      throw error;
    }
  }
}

function readQuery(parameters: URLSearchParams): RecordedRequest['query'] {
  const query: RecordedRequest['query'] = {};
  parameters.forEach((value, name) => {
    const values = parameters.getAll(name);
    query[name] = values.length > 1 ? values : value;
  });
  return query;
}

/** The app reads an error's code and never its HTTP status. */
function createErrorResponse({ code, message, fields, retryAfterSeconds }: ApiError): Response {
  return new Response(JSON.stringify({ code, message, fields, retryAfterSeconds }), {
    status: 400,
  });
}
