import { ERROR_STATUS_CODES, routes, type ErrorCode, type RouteName } from '@sayline/contracts';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

/** Returns the response body, or an error code to refuse the request with. */
type RouteScript = () => object | ErrorCode | undefined;

interface RecordedRequest {
  name: RouteName;
  url: string | undefined;
  body: unknown;
}

function findRouteName({
  method = '',
  url = '',
}: InternalAxiosRequestConfig): RouteName | undefined {
  return (Object.keys(routes) as RouteName[]).find(name => {
    const pathPattern = new RegExp(`^${routes[name].path.replace(/:\w+/g, '[^/]+')}$`);
    return routes[name].method === method.toUpperCase() && pathPattern.test(url);
  });
}

/**
 * Answers the requests of every app that is rendered afterwards, and returns the growing list of
 * those that had a script. A route without one fails like a lost connection.
 */
export function scriptApiRoutes(
  scripts: Partial<Record<RouteName, RouteScript>>,
): RecordedRequest[] {
  const requests: RecordedRequest[] = [];
  axios.defaults.adapter = async config => {
    const name = findRouteName(config);
    const script = name && scripts[name];
    if (!name || !script) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ name, url: config.url, body });
    const result = await script();
    const response =
      typeof result === 'string'
        ? { status: ERROR_STATUS_CODES[result], data: { code: result, message: 'Scripted' } }
        : { status: routes[name].status, data: result };
    return { ...response, statusText: '', headers: {}, config };
  };
  return requests;
}
