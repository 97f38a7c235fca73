import type { StorePlatform } from '@sayline/contracts';
import { getAccount } from '../accounts/get-account';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { RouteHandlers } from '../http/route-handler';
import { refreshSubscription } from './refresh-subscription';
import type { StoreNotification } from './store-verifier';

/** A failure answers with an error status, which makes the store send the notification again. */
async function processNotification(
  context: ServerContext,
  platform: StorePlatform,
  notification: StoreNotification,
): Promise<void> {
  const subscriptionId = await context.storeVerifiers[platform].verifyNotification(notification);
  if (subscriptionId) {
    await refreshSubscription(context, platform, subscriptionId);
  }
}

export const purchaseHandlers: RouteHandlers<
  'verifyPurchase' | 'receiveAppStoreNotification' | 'receivePlayNotification'
> = {
  async verifyPurchase(context, { user, body: { platform, receipt } }) {
    const subscriptionId = await context.storeVerifiers[platform].verifyReceipt(receipt);
    const holderId = await refreshSubscription(context, platform, subscriptionId, user.id);
    if (!holderId) {
      throw new ApiError('invalid_receipt', 'The store has no paid subscription for receipt');
    }
    if (holderId !== user.id) {
      throw new ApiError('receipt_bound_to_other_account', 'receipt belongs to another account');
    }
    return getAccount(context, user);
  },

  receiveAppStoreNotification: (context, { body }) =>
    processNotification(context, 'ios', { payload: body.signedPayload }),

  receivePlayNotification: (context, { body, request }) =>
    processNotification(context, 'android', {
      payload: body.message.data,
      authorizationHeader: request.headers.authorization,
    }),
};
