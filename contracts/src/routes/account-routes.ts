import { z } from 'zod';
import { accountSchema, userSchema, vocabularySchema } from '../account';
import { languageChoiceSchema } from '../language-code';
import { recordingModeSchema } from '../note';
import { editedAtSchema } from '../primitives';
import { tokenSchema, type Route } from './route';

export const accountRoutes = {
  signIn: {
    method: 'POST',
    path: '/auth/google',
    summary: 'Exchange a Google ID token for a session token, creating the account if needed',
    access: 'public',
    body: z.object({ idToken: tokenSchema }),
    status: 200,
    response: z.object({ sessionToken: z.string(), user: userSchema }),
  },
  signOut: {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'Invalidate the session token',
    access: 'user',
    status: 204,
  },
  getAccount: {
    method: 'GET',
    path: '/account',
    summary: 'Read the user, plan, usage, team and invitations',
    access: 'user',
    status: 200,
    response: accountSchema,
  },
  updateSettings: {
    method: 'PATCH',
    path: '/account/settings',
    summary: 'Change the default language, default mode or vocabulary',
    access: 'user',
    body: z.object({
      defaultLanguage: languageChoiceSchema.optional(),
      defaultMode: recordingModeSchema.optional(),
      vocabulary: vocabularySchema.optional(),
      editedAt: editedAtSchema,
    }),
    status: 204,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account with all of its data',
    access: 'user',
    status: 204,
  },
} as const satisfies Record<string, Route>;
