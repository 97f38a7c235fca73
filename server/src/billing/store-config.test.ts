import { expect, it } from 'vitest';
import { createStoreVerifiers, storeConfigSchema } from './store-config';

it.each(['ios', 'android'])(
  'answers store_unavailable for %s without credentials',
  async platform => {
    const verifiers = createStoreVerifiers(storeConfigSchema.parse({}));

    const result = verifiers[platform].verifyReceipt('receipt');

    await expect(result).rejects.toMatchObject({ code: 'store_unavailable' });
  },
);

it('names the missing variables of a partly configured store', () => {
  const config = storeConfigSchema.parse({
    PLAY_PACKAGE_NAME: 'com.example.sayline',
    PLAY_PUSH_AUDIENCE: 'sayline',
  });

  expect(() => createStoreVerifiers(config)).toThrow(
    'PLAY_SERVICE_ACCOUNT_KEY_PATH, PLAY_PUSH_SERVICE_ACCOUNT_EMAIL must be set',
  );
});
