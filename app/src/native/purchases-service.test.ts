import { Platform } from 'react-native';
import { StorePurchasesService } from './purchases-service';
import StoreBilling from './specs/NativeStoreBilling';

jest.mock('./specs/NativeStoreBilling', () => ({
  buy: jest.fn(),
  finish: jest.fn(),
  listUnfinished: jest.fn(),
  onTransaction: jest.fn(() => ({ remove: jest.fn() })),
}));

const TRANSACTION = { productId: 'sayline.solo.monthly', transactionId: '1', receipt: 'receipt' };

async function subscribe() {
  const transactionIds = [];
  new StorePurchasesService().subscribeToUnfinished(({ transactionId }) =>
    transactionIds.push(transactionId),
  );
  await new Promise(setImmediate);
  const [emitTransaction] = StoreBilling.onTransaction.mock.lastCall;
  return { transactionIds, emitTransaction };
}

beforeEach(() => jest.clearAllMocks());

test.each(['android', 'ios'])('returns a purchase on %s without finishing it', async platform => {
  Platform.OS = platform;
  StoreBilling.buy.mockResolvedValue({ status: 'purchased', transaction: TRANSACTION });

  const result = await new StorePurchasesService().buy('sayline.solo.monthly', 'user-id');

  expect(result).toEqual({ status: 'purchased', transaction: { ...TRANSACTION, platform } });
  expect(StoreBilling.finish).not.toHaveBeenCalled();
});

test.each(['pending', 'cancelled'])('returns a %s purchase as such', async status => {
  StoreBilling.buy.mockResolvedValue({ status });

  const result = await new StorePurchasesService().buy('sayline.solo.monthly', 'user-id');

  expect(result).toEqual({ status });
});

test('reports each unfinished transaction once, whether listed or sent later', async () => {
  StoreBilling.listUnfinished.mockResolvedValue([TRANSACTION]);
  const { transactionIds, emitTransaction } = await subscribe();

  emitTransaction(TRANSACTION);
  emitTransaction({ ...TRANSACTION, transactionId: '2' });

  expect(transactionIds).toEqual(['1', '2']);
});

test('still reports later transactions when the store was unavailable at launch', async () => {
  StoreBilling.listUnfinished.mockRejectedValue(new Error('Play Billing disconnected'));
  const { transactionIds, emitTransaction } = await subscribe();

  emitTransaction(TRANSACTION);

  expect(transactionIds).toEqual(['1']);
});

test('does not report to a listener that unsubscribed while the store answered', async () => {
  StoreBilling.listUnfinished.mockResolvedValue([TRANSACTION]);
  const listener = jest.fn();

  new StorePurchasesService().subscribeToUnfinished(listener)();
  await new Promise(setImmediate);

  expect(listener).not.toHaveBeenCalled();
});
