import { z } from 'zod';
import { accountSchema, emailSchema } from '../account';
import { noteSchema } from '../note';
import { idSchema } from '../primitives';
import { noteParamsSchema, type Route } from './route';

const invitationParamsSchema = z.object({ invitationId: idSchema });

export const teamRoutes = {
  inviteMember: {
    method: 'POST',
    path: '/team/invitations',
    summary: 'Invite an email address to the team that the caller owns',
    access: 'user',
    body: z.object({ email: emailSchema }),
    status: 200,
    response: accountSchema,
  },
  cancelInvitation: {
    method: 'DELETE',
    path: '/team/invitations/:invitationId',
    summary: 'Cancel an invitation to the team that the caller owns',
    access: 'user',
    params: invitationParamsSchema,
    status: 200,
    response: accountSchema,
  },
  acceptInvitation: {
    method: 'POST',
    path: '/invitations/:invitationId/accept',
    summary: "Accept an invitation addressed to the caller's email",
    access: 'user',
    params: invitationParamsSchema,
    status: 200,
    response: accountSchema,
  },
  declineInvitation: {
    method: 'POST',
    path: '/invitations/:invitationId/decline',
    summary: "Decline an invitation addressed to the caller's email",
    access: 'user',
    params: invitationParamsSchema,
    status: 200,
    response: accountSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/team/members/:userId',
    summary: "Remove a member as the team's owner, or leave with the caller's own id",
    access: 'user',
    params: z.object({ userId: idSchema }),
    status: 200,
    response: accountSchema,
  },
  setNoteTeam: {
    method: 'PUT',
    path: '/notes/:noteId/team',
    summary: "Move a note into the owner's team space, or out of it",
    access: 'note_owner',
    params: noteParamsSchema,
    body: z.object({ isInTeam: z.boolean() }),
    status: 200,
    response: z.object({ note: noteSchema }),
  },
} as const satisfies Record<string, Route>;
