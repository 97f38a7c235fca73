import { accountRoutes } from './account-routes';
import { aiRoutes } from './ai-routes';
import { healthRoutes } from './health-routes';
import { noteRoutes } from './note-routes';
import { purchaseRoutes } from './purchase-routes';
import { shareRoutes } from './share-routes';
import { syncRoutes } from './sync-routes';
import { tagRoutes } from './tag-routes';
import { teamRoutes } from './team-routes';
import { transcriptionRoutes } from './transcription-routes';

export type { Route, RouteAccess, RouteInput, RouteOutput } from './route';

/** The HTTP API. The server's handlers, the app's client and the OpenAPI file derive from it. */
export const routes = {
  ...healthRoutes,
  ...accountRoutes,
  ...syncRoutes,
  ...purchaseRoutes,
  ...noteRoutes,
  ...transcriptionRoutes,
  ...tagRoutes,
  ...aiRoutes,
  ...shareRoutes,
  ...teamRoutes,
};

export type RouteName = keyof typeof routes;

/** Substitutes `params` for the `:name` parameters of `path`. */
export function buildRoutePath(path: string, params: Record<string, string | number> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = params[name];
    if (value === undefined) {
      throw new Error(`Missing parameter "${name}" for route ${path}`);
    }
    return encodeURIComponent(value);
  });
}
