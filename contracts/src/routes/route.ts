import { z } from 'zod';
import { MAX_TOKEN_LENGTH } from '../limits';
import { idSchema } from '../primitives';

/**
 * Who may call a route. The note levels apply to the note named by the `noteId` path parameter:
 * `note_reader` is its owner or a member of the team that it was moved to.
 */
export type RouteAccess = 'public' | 'user' | 'note_reader' | 'note_owner';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. */
  path: string;
  summary: string;
  access: RouteAccess;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The status of a successful response. */
  status: 200 | 202 | 204;
  /** Absent when the response is empty or not JSON. */
  response?: z.ZodType;
}

type RoutePart = 'params' | 'query' | 'body' | 'response';

/** What the sender of `Part` provides. */
export type RouteInput<R extends Route, Part extends RoutePart> = R[Part] extends z.ZodType
  ? z.input<R[Part]>
  : undefined;

/** What the receiver of `Part` gets after validation. */
export type RouteOutput<R extends Route, Part extends RoutePart> = R[Part] extends z.ZodType
  ? z.output<R[Part]>
  : undefined;

export const noteParamsSchema = z.object({ noteId: idSchema });

/** An opaque value from Google or a store, such as an ID token or a receipt. */
export const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);
