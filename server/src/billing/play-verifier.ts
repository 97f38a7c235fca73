import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { productIdSchema } from '@sayline/contracts';
import { jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { GOOGLE_ISSUERS, isKeyFetchFailure } from '../accounts/google-tokens';
import { ApiError } from '../http/api-error';
import {
  STORE_TIMEOUT_MS,
  type StoreNotification,
  type StoreSubscription,
  type StoreVerifier,
} from './store-verifier';

interface PlayVerifierOptions {
  packageName: string;
  apiClient: androidpublisher_v3.Androidpublisher;
  /** What the OIDC token of a Pub/Sub push request must match. */
  pushAuthentication: { keySet: JWTVerifyGetKey; audience: string; serviceAccountEmail: string };
}

const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,999}$/;
/** 410 is the answer for a token that expired more than 60 days ago. */
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

const UNPAID_STATES = [
  'SUBSCRIPTION_STATE_PENDING',
  'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED',
];
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});
const httpErrorSchema = z.object({ status: z.number() });

export class PlayVerifier implements StoreVerifier {
  constructor(private readonly options: PlayVerifierOptions) {}

  /** A purchase token is opaque: only `fetchSubscription` can tell whether Google issued it. */
  async verifyReceipt(receipt: string): Promise<string> {
    if (!PURCHASE_TOKEN_PATTERN.test(receipt)) {
      throw new ApiError('invalid_receipt', 'receipt is not a Google Play purchase token');
    }
    return receipt;
  }

  async verifyNotification(notification: StoreNotification): Promise<string | null> {
    await this.authenticatePushRequest(notification.authorizationHeader);
    const { packageName, subscriptionNotification, voidedPurchaseNotification } =
      decodeNotification(notification.payload);
    const purchase = subscriptionNotification ?? voidedPurchaseNotification;
    return purchase && packageName === this.options.packageName ? purchase.purchaseToken : null;
  }

  async fetchSubscription(subscriptionId: string): Promise<StoreSubscription | null> {
    const { apiClient, packageName } = this.options;
    try {
      const { data } = await apiClient.purchases.subscriptionsv2.get(
        { packageName, token: subscriptionId },
        { timeout: STORE_TIMEOUT_MS, retry: false },
      );
      return decodeSubscription(subscriptionId, data);
    } catch (error) {
      const statusCode = httpErrorSchema.safeParse(error).data?.status;
      if (statusCode && UNKNOWN_TOKEN_STATUS_CODES.includes(statusCode)) {
        return null;
      }
      throw createUnavailableError(error);
    }
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  async acknowledgeSubscription({ productId, subscriptionId }: StoreSubscription): Promise<void> {
    const { apiClient, packageName } = this.options;
    try {
      await apiClient.purchases.subscriptions.acknowledge(
        { packageName, subscriptionId: productId, token: subscriptionId, requestBody: {} },
        { timeout: STORE_TIMEOUT_MS, retry: false },
      );
    } catch (error) {
      throw createUnavailableError(error);
    }
  }

  private async authenticatePushRequest(authorizationHeader = ''): Promise<void> {
    const { keySet, audience, serviceAccountEmail } = this.options.pushAuthentication;
    const token = authorizationHeader.replace(/^Bearer /, '');
    const { payload } = await jwtVerify(token, keySet, { issuer: GOOGLE_ISSUERS, audience }).catch(
      (error: unknown) => {
        throw isKeyFetchFailure(error)
          ? new ApiError('store_unavailable', "Google's signing keys could not be loaded")
          : new ApiError('invalid_receipt', 'The Pub/Sub token is missing or invalid');
      },
    );
    if (payload.email !== serviceAccountEmail || payload.email_verified !== true) {
      throw new ApiError('invalid_receipt', 'The Pub/Sub token names another service account');
    }
  }
}

// The original error is not kept as the cause, because its URL holds the purchase token.
function createUnavailableError(error: unknown): ApiError {
  const statusCode = httpErrorSchema.safeParse(error).data?.status;
  const reason = statusCode ? `status ${statusCode}` : 'no result';
  return new ApiError('store_unavailable', `The Google Play Developer API returned ${reason}`);
}

function decodeNotification(payload: string): z.infer<typeof notificationSchema> {
  try {
    return notificationSchema.parse(JSON.parse(Buffer.from(payload, 'base64').toString()));
  } catch {
    throw new ApiError('invalid_receipt', 'message.data is not a developer notification');
  }
}

function decodeSubscription(
  subscriptionId: string,
  purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
): StoreSubscription | null {
  const state = purchase.subscriptionState ?? '';
  // A deferred plan change lists both products; the one in force has the latest expiry time.
  const [lineItem] = (purchase.lineItems ?? [])
    .flatMap(({ productId, expiryTime }) =>
      expiryTime ? [{ productId, expiresAtMs: Date.parse(expiryTime) }] : [],
    )
    .sort((left, right) => right.expiresAtMs - left.expiresAtMs);
  const productId = productIdSchema.safeParse(lineItem?.productId).data;
  if (!lineItem || !productId || UNPAID_STATES.includes(state)) {
    return null;
  }
  // A subscription bought again in the Play Store app carries the account of the expired one.
  const accountIdentifiers =
    purchase.externalAccountIdentifiers ??
    purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const isEntitled = ENTITLED_STATES.includes(state);
  return {
    subscriptionId,
    productId,
    expiresAt: new Date(
      isEntitled ? lineItem.expiresAtMs : Math.min(lineItem.expiresAtMs, Date.now()),
    ),
    purchaserId: accountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replacedSubscriptionId: purchase.linkedPurchaseToken ?? null,
    isAcknowledged:
      !isEntitled || purchase.acknowledgementState !== 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}
