import { z } from 'zod';
import { accountSchema } from '../account';
import { storePlatformSchema } from '../purchase';
import { tokenSchema, type Route } from './route';

export const purchaseRoutes = {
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
