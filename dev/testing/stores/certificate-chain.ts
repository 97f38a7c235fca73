import { generateKeyPairSync, X509Certificate, type KeyObject } from 'node:crypto';
import { SignJWT, type JWTPayload } from 'jose';
import jsrsasign from 'jsrsasign';

// SignedDataVerifier requires these two marker extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = '0500';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

interface Signer {
  name: string;
  privateKey: KeyObject;
  certificate: Buffer;
}

interface CertificateChain {
  rootCertificate: Buffer;
  /** Returns a JWS with the chain in its `x5c` header, as the App Store signs its data. */
  signPayload(payload: JWTPayload): Promise<string>;
}

/** Creates a root, an intermediate and a leaf certificate with new keys. */
export function createCertificateChain(): CertificateChain {
  const root = createSigner('Test Root', [CA_EXTENSION]);
  const intermediate = createSigner(
    'Test Intermediate',
    [CA_EXTENSION, { extname: INTERMEDIATE_OID, extn: DER_NULL }],
    root,
  );
  const leaf = createSigner('Test Leaf', [{ extname: LEAF_OID, extn: DER_NULL }], intermediate);
  const x5c = [leaf, intermediate, root].map(signer => signer.certificate.toString('base64'));
  return {
    rootCertificate: root.certificate,
    signPayload: payload =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

function createSigner(
  name: string,
  extensions: { extname: string; cA?: boolean; extn?: string }[],
  issuer?: Signer,
): Signer {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const signingKey = issuer?.privateKey ?? privateKey;
  const certificatePem = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '20200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: publicKey.export({ type: 'spki', format: 'pem' }).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: signingKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
  }).getPEM();
  return { name, privateKey, certificate: new X509Certificate(certificatePem).raw };
}
