import { setTimeout } from 'node:timers/promises';
import {
  APIException,
  Status,
  VerificationException,
  VerificationStatus,
  type AppStoreServerAPIClient,
  type LastTransactionsItem,
  type SignedDataVerifier,
  type StatusResponse,
} from '@apple/app-store-server-library';
import { productIdSchema } from '@sayline/contracts';
import { ApiError } from '../http/api-error';
import {
  STORE_TIMEOUT_MS,
  type StoreNotification,
  type StoreSubscription,
  type StoreVerifier,
} from './store-verifier';

interface AppStoreEnvironment {
  /** Prefixes subscription ids, because each environment numbers its own transactions. */
  name: string;
  signedDataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

export class AppStoreVerifier implements StoreVerifier {
  constructor(private readonly environments: AppStoreEnvironment[]) {}

  verifyReceipt(receipt: string): Promise<string> {
    return this.verifyInAnyEnvironment(environment => verifyTransaction(environment, receipt));
  }

  verifyNotification({ payload }: StoreNotification): Promise<string | null> {
    return this.verifyInAnyEnvironment(async environment => {
      const { data } = await environment.signedDataVerifier.verifyAndDecodeNotification(payload);
      return data?.signedTransactionInfo
        ? verifyTransaction(environment, data.signedTransactionInfo)
        : null;
    });
  }

  async fetchSubscription(subscriptionId: string): Promise<StoreSubscription | null> {
    const [environmentName, originalTransactionId] = subscriptionId.split(':');
    const environment = this.environments.find(({ name }) => name === environmentName);
    if (!environment || !originalTransactionId) {
      return null;
    }
    try {
      const statuses = await fetchStatuses(environment.apiClient, originalTransactionId);
      const item = statuses.data
        ?.flatMap(group => group.lastTransactions ?? [])
        .find(candidate => candidate.originalTransactionId === originalTransactionId);
      return item ? await decodeSubscription(environment, subscriptionId, item) : null;
    } catch (error) {
      if (error instanceof APIException && error.httpStatusCode === 404) {
        return null;
      }
      const reason = error instanceof APIException ? `status ${error.httpStatusCode}` : 'no result';
      throw new ApiError('store_unavailable', `The App Store Server API returned ${reason}`);
    }
  }

  /** The App Store needs no acknowledgement: the app finishes the transaction. */
  async acknowledgeSubscription(): Promise<void> {}

  private async verifyInAnyEnvironment<Result>(
    verify: (environment: AppStoreEnvironment) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await Promise.any(this.environments.map(verify));
    } catch (error) {
      throw error instanceof AggregateError && error.errors.some(isRetryable)
        ? new ApiError('store_unavailable', "Apple's certificate status service did not answer")
        : new ApiError('invalid_receipt', 'The data is not signed by the App Store for this app');
    }
  }
}

function isRetryable(error: unknown): boolean {
  return (
    error instanceof VerificationException &&
    error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
  );
}

async function verifyTransaction(
  { name, signedDataVerifier }: AppStoreEnvironment,
  signedTransaction: string,
): Promise<string> {
  const transaction = await signedDataVerifier.verifyAndDecodeTransaction(signedTransaction);
  return `${name}:${transaction.originalTransactionId}`;
}

// AppStoreServerAPIClient has no timeout option.
function fetchStatuses(
  apiClient: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<StatusResponse> {
  return Promise.race([
    apiClient.getAllSubscriptionStatuses(originalTransactionId),
    setTimeout(STORE_TIMEOUT_MS, undefined, { ref: false }).then(() => {
      throw new Error(`No response within ${STORE_TIMEOUT_MS} ms`);
    }),
  ]);
}

async function decodeSubscription(
  { signedDataVerifier }: AppStoreEnvironment,
  subscriptionId: string,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<StoreSubscription | null> {
  const transaction = await signedDataVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  const renewal =
    status === Status.BILLING_GRACE_PERIOD
      ? await signedDataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
      : undefined;
  const productId = productIdSchema.safeParse(transaction.productId).data;
  const expiresAtMs =
    transaction.revocationDate ?? renewal?.gracePeriodExpiresDate ?? transaction.expiresDate;
  if (!productId || expiresAtMs === undefined) {
    return null;
  }
  return {
    subscriptionId,
    productId,
    expiresAt: new Date(expiresAtMs),
    purchaserId: transaction.appAccountToken ?? null,
    replacedSubscriptionId: null,
    isAcknowledged: true,
  };
}
