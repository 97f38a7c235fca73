import type { ApiClient, RouteRequest, RouteResponse } from '@sayline/app/src/api/api-client';
import type { RouteName } from '@sayline/contracts';

type Handlers = { [Name in RouteName]?: (request: RouteRequest<Name>) => unknown };

/** Records each request and answers it with `handlers`. A route without one has an empty answer. */
export class ScriptedApiClient implements ApiClient {
  readonly handlers: Handlers = {};
  readonly requests: { name: RouteName; request: unknown }[] = [];

  async request<Name extends RouteName>(
    name: Name,
    request?: RouteRequest<Name>,
  ): Promise<RouteResponse<Name>> {
    this.requests.push({ name, request });
    const handler: Handlers[Name] = this.handlers[name];
    return (await handler?.(request as RouteRequest<Name>)) as RouteResponse<Name>;
  }

  getRequests<Name extends RouteName>(name: Name): RouteRequest<Name>[] {
    return this.requests
      .filter(entry => entry.name === name)
      .map(entry => entry.request as RouteRequest<Name>);
  }

  getAudioRequest(noteId: string): ReturnType<ApiClient['getAudioRequest']> {
    return { url: `/notes/${noteId}/audio`, headers: {} };
  }
}
