import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { StartupError } from '../startup-error';

/** Returns `pem`. Without this check, the store clients fail only at the first purchase. */
function validatePrivateKey(pem: string): string {
  createPrivateKey(pem);
  return pem;
}

const serviceAccountKeySchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(validatePrivateKey),
});

function readCredentialFile(path: string): Buffer {
  try {
    return readFileSync(path);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Cannot read the store credential file ${path} (${code})`);
  }
}

function parseCredentialFile<Credential>(
  path: string,
  expectedFormat: string,
  parse: (bytes: Buffer) => Credential,
): Credential {
  const bytes = readCredentialFile(path);
  try {
    return parse(bytes);
  } catch {
    // The parser's error is dropped, because it can quote the key.
    throw new StartupError(`The store credential file ${path} is not ${expectedFormat}`);
  }
}

/** Returns the certificate in DER format. */
export function readCertificate(path: string): Buffer {
  return parseCredentialFile(path, 'an X.509 certificate', bytes => new X509Certificate(bytes).raw);
}

export function readPrivateKey(path: string): string {
  return parseCredentialFile(path, 'a private key in PEM format', bytes =>
    validatePrivateKey(bytes.toString()),
  );
}

export function readServiceAccountKey(path: string): z.infer<typeof serviceAccountKeySchema> {
  return parseCredentialFile(path, 'the JSON key of a service account', bytes =>
    serviceAccountKeySchema.parse(JSON.parse(bytes.toString())),
  );
}
