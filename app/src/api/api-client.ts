import {
  buildRoutePath,
  errorResponseSchema,
  REQUEST_TIMEOUT_MS,
  routes,
  type Route,
  type RouteInput,
  type RouteName,
  type RouteOutput,
} from '@sayline/contracts';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError } from './api-error';

type RequestPart = 'params' | 'query' | 'body';
type PathParameters = Record<string, string | number>;

/** The parts that the route declares, such as `{ params, body }`. */
export type RouteRequest<Name extends RouteName> = {
  [Part in RequestPart & keyof (typeof routes)[Name]]: RouteInput<(typeof routes)[Name], Part>;
};

export type RouteResponse<Name extends RouteName> = RouteOutput<(typeof routes)[Name], 'response'>;

export interface ApiClient {
  /** Rejects with ApiError. */
  request<Name extends RouteName>(
    name: Name,
    request?: RouteRequest<Name>,
  ): Promise<RouteResponse<Name>>;
  /** For a download that the FileStore streams to disk. */
  getAudioRequest(noteId: string): { url: string; headers: Record<string, string> };
}

interface ApiClientOptions {
  baseUrl: string;
  getSessionToken?(): string;
  /** Called with the token that the server rejected. */
  onUnauthenticated?(sessionToken: string): void;
}

function getAuthorizationHeaders(sessionToken: string | undefined): Record<string, string> {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

/** `false` removes the form content type that axios adds to a request without a body. */
function getContentType(body: unknown): string | false {
  if (body === undefined) {
    return false;
  }
  return body instanceof ArrayBuffer ? 'application/octet-stream' : 'application/json';
}

function parseResponse(route: Route, response: AxiosResponse): unknown {
  if (response.status !== route.status) {
    const { data: error } = errorResponseSchema.safeParse(response.data);
    // A proxy or captive portal answers in another format, and its answer is never final.
    throw error ? new ApiError(error.code, error.byteCount) : new ApiError('invalid_response');
  }
  const result = route.response?.safeParse(response.data);
  if (result?.error) {
    throw new ApiError('invalid_response');
  }
  return result?.data;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.baseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse> {
    try {
      return await http.request(config);
    } catch (error) {
      // The AxiosError is not kept as a cause, because it holds the token and the request body.
      const isTimeout = error instanceof AxiosError && error.code === AxiosError.ETIMEDOUT;
      throw new ApiError(isTimeout ? 'timeout' : 'offline');
    }
  }

  return {
    async request<Name extends RouteName>(
      name: Name,
      request?: RouteRequest<Name>,
    ): Promise<RouteResponse<Name>> {
      const route: Route = routes[name];
      const { params, query, body }: Partial<Record<RequestPart, unknown>> = request ?? {};
      const sessionToken = options.getSessionToken?.();
      const response = await sendRequest({
        method: route.method,
        url: buildRoutePath(route.path, params as PathParameters | undefined),
        params: query,
        data: body,
        headers: { ...getAuthorizationHeaders(sessionToken), 'Content-Type': getContentType(body) },
      });
      try {
        return parseResponse(route, response) as RouteResponse<Name>;
      } catch (error) {
        if (sessionToken && error instanceof ApiError && error.code === 'unauthenticated') {
          options.onUnauthenticated?.(sessionToken);
        }
        throw error;
      }
    },

    getAudioRequest: noteId => ({
      url: http.getUri({ url: buildRoutePath(routes.downloadAudio.path, { noteId }) }),
      headers: getAuthorizationHeaders(options.getSessionToken?.()),
    }),
  };
}
