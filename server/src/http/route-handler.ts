import type { RouteInput, RouteName, RouteOutput, routes } from '@sayline/contracts';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import type { UserRow } from '../database/schema/accounts';
import type { NoteRow } from '../database/schema/notes';

type Routes = typeof routes;

/** What the access check of each level has loaded. `note` is not locked. */
interface AuthorizedByAccess {
  public: unknown;
  user: { user: UserRow };
  note_reader: { user: UserRow; note: NoteRow };
  note_owner: { user: UserRow; note: NoteRow };
}

export type RouteCall<Name extends RouteName> = AuthorizedByAccess[Routes[Name]['access']] & {
  params: RouteOutput<Routes[Name], 'params'>;
  query: RouteOutput<Routes[Name], 'query'>;
  body: RouteOutput<Routes[Name], 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** The JSON response; for a route without one, nothing or the reply that the handler has sent. */
export type RouteResult<Name extends RouteName> = 'response' extends keyof Routes[Name]
  ? RouteInput<Routes[Name], 'response'>
  : FastifyReply | void;

export type RouteHandler<Name extends RouteName> = (
  context: ServerContext,
  call: RouteCall<Name>,
) => Promise<RouteResult<Name>>;

export type RouteHandlers<Name extends RouteName = RouteName> = { [N in Name]: RouteHandler<N> };
