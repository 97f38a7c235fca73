import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createCertificateChain } from '@sayline/dev/testing/stores/certificate-chain';
import { afterAll, describe, expect, it } from 'vitest';
import { StartupError } from '../startup-error';
import { AppStoreVerifier } from './app-store-verifier';
import { PlayVerifier } from './play-verifier';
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

describe('credential files', () => {
  const directory = mkdtempSync(join(tmpdir(), 'sayline-credentials-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  function writeTemporaryFile(content) {
    const path = join(directory, randomUUID());
    writeFileSync(path, content);
    return path;
  }

  function encodePlayKey(pem) {
    return JSON.stringify({ client_email: 'play@example.com', private_key: pem });
  }

  const privateKey = generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey.export({
    type: 'pkcs8',
    format: 'pem',
  });
  const validConfig = {
    APP_STORE_BUNDLE_ID: 'com.example.sayline',
    APP_STORE_APP_ID: '1234',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_PRIVATE_KEY_PATH: writeTemporaryFile(privateKey),
    APP_STORE_ROOT_CERTIFICATE_PATH: writeTemporaryFile(createCertificateChain().rootCertificate),
    PLAY_PACKAGE_NAME: 'com.example.sayline',
    PLAY_SERVICE_ACCOUNT_KEY_PATH: writeTemporaryFile(encodePlayKey(privateKey)),
    PLAY_PUSH_SERVICE_ACCOUNT_EMAIL: 'push@example.com',
    PLAY_PUSH_AUDIENCE: 'sayline',
  };

  it('configure both stores when they are valid', () => {
    expect(createStoreVerifiers(validConfig)).toEqual({
      ios: expect.any(AppStoreVerifier),
      android: expect.any(PlayVerifier),
    });
  });

  it('stop the start when one is missing', () => {
    const path = join(directory, 'missing');

    expect(() =>
      createStoreVerifiers({ ...validConfig, APP_STORE_PRIVATE_KEY_PATH: path }),
    ).toThrow(new StartupError(`Cannot read the store credential file ${path} (ENOENT)`));
  });

  it.each([
    ['APP_STORE_ROOT_CERTIFICATE_PATH', 'secret', 'an X.509 certificate'],
    ['APP_STORE_PRIVATE_KEY_PATH', 'secret', 'a private key in PEM format'],
    ['PLAY_SERVICE_ACCOUNT_KEY_PATH', 'secret', 'the JSON key of a service account'],
    ['PLAY_SERVICE_ACCOUNT_KEY_PATH', '{}', 'the JSON key of a service account'],
    ['PLAY_SERVICE_ACCOUNT_KEY_PATH', encodePlayKey('secret'), 'the JSON key of a service account'],
  ])('stop the start, unquoted, when %s holds %s', (variableName, content, expectedFormat) => {
    const path = writeTemporaryFile(content);

    expect(() => createStoreVerifiers({ ...validConfig, [variableName]: path })).toThrow(
      new StartupError(`The store credential file ${path} is not ${expectedFormat}`),
    );
  });
});
