import {
  buildRoutePath,
  routes,
  type ErrorResponse,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@sayline/contracts';

type Routes = typeof routes;

export interface TestRequest<Name extends RouteName> {
  params?: RouteInput<Routes[Name], 'params'>;
  query?: RouteInput<Routes[Name], 'query'>;
  body?: RouteInput<Routes[Name], 'body'>;
  headers?: Record<string, string>;
}

export interface TestResponse<Name extends RouteName> {
  status: number;
  headers: Headers;
  /** The parsed JSON, if the response is JSON. */
  body: RouteOutput<Routes[Name], 'response'> & Partial<ErrorResponse>;
  bytes: Buffer;
}

/** Calls the API over HTTP, by route name. */
export class TestClient {
  constructor(
    readonly baseUrl: string,
    readonly sessionToken?: string,
  ) {}

  /** Resolves for any status. */
  async send<Name extends RouteName>(
    name: Name,
    { params, query, body, headers }: TestRequest<Name> = {},
  ): Promise<TestResponse<Name>> {
    const route: Route = routes[name];
    const path = buildRoutePath(route.path, params as Record<string, string>);
    const search = new URLSearchParams(query as Record<string, string>);
    const isBinary = body instanceof Uint8Array;
    const response = await fetch(`${this.baseUrl}${path}?${search}`, {
      method: route.method,
      headers: {
        ...(this.sessionToken && { authorization: `Bearer ${this.sessionToken}` }),
        ...(body !== undefined && {
          'content-type': isBinary ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
      body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(bytes.toString()) : undefined,
      bytes,
    };
  }

  /** Resolves to the response body, and rejects unless the request succeeds. */
  async call<Name extends RouteName>(
    name: Name,
    request?: TestRequest<Name>,
  ): Promise<RouteOutput<Routes[Name], 'response'>> {
    const { status, body, bytes } = await this.send(name, request);
    if (status >= 300) {
      throw new Error(`${name} answered ${status}: ${bytes}`);
    }
    return body;
  }
}
