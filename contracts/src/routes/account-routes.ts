import { z } from 'zod';
import { accountSchema, userSchema, vocabularySchema } from '../account';
import { languageChoiceSchema } from '../language-code';
import { MAX_TOKEN_LENGTH } from '../limits';
import { recordingModeSchema } from '../note';
import { editedAtSchema } from '../primitives';
import { storePlatformSchema } from '../purchase';
import { syncPageSchema } from '../sync';
import type { Route } from './route';

const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const accountRoutes = {
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Report whether the database answers',
    access: 'public',
    status: 200,
    response: z.object({ status: z.literal('ok') }),
  },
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
  getChanges: {
    method: 'GET',
    path: '/sync',
    summary: 'Read one page of the changes since a cursor',
    access: 'user',
    query: z.object({
      cursor: z
        .string()
        .regex(/^\d{0,15}$/, 'must be a cursor from an earlier response')
        .optional(),
    }),
    status: 200,
    response: syncPageSchema,
  },
  verifyPurchase: {
    method: 'POST',
    path: '/purchases/verify',
    summary: 'Verify a store receipt and bind its subscription to the account',
    access: 'user',
    body: z.object({ platform: storePlatformSchema, receipt: tokenSchema }),
    status: 200,
    response: accountSchema,
  },
  receiveAppStoreNotification: {
    method: 'POST',
    path: '/purchases/notifications/app-store',
    summary: 'Receive an App Store Server Notification, version 2',
    access: 'public',
    body: z.object({ signedPayload: z.string().min(1) }),
    status: 204,
  },
  receivePlayNotification: {
    method: 'POST',
    path: '/purchases/notifications/play',
    summary: 'Receive a Google Play real-time developer notification from Pub/Sub',
    access: 'public',
    body: z.object({ message: z.object({ data: tokenSchema }) }),
    status: 204,
  },
} as const satisfies Record<string, Route>;
