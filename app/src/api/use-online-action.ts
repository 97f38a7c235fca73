import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccountContext } from '../session/use-session';
import type { OnlineActionName } from '../sync/online-actions';
import type { RouteRequest, RouteResponse } from './api-client';

/** A call that needs the server's answer. Its result is in the local database when it resolves. */
export function useOnlineAction<Name extends OnlineActionName>(
  name: Name,
): UseMutationResult<RouteResponse<Name>, Error, RouteRequest<Name>> {
  const { sync } = useAccountContext();
  return useMutation({ mutationFn: request => sync.runOnlineAction(name, request) });
}
