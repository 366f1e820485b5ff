// Usage: node deploy/mediaServer/createSigningKey.js <path of jwks.json>
// Adds a new public key to that file and prints the private key as the value of MEDIA_SERVER_SIGNING_KEY.
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

const [jwksPath] = process.argv.slice(2);
if (!jwksPath) {
  console.error('Usage: node createSigningKey.js <path of jwks.json>');
  process.exit(1);
}

const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const keyMetadata = { kid: randomUUID(), alg: 'ES256', use: 'sig' };
const exportJwk = (key) => ({ ...key.export({ format: 'jwk' }), ...keyMetadata });

// Earlier keys stay in the file, because Cloud Functions signs with one of them until its next deployment.
const earlierKeys = existsSync(jwksPath) ? JSON.parse(readFileSync(jwksPath, 'utf8')).keys : [];
writeFileSync(jwksPath, `${JSON.stringify({ keys: [...earlierKeys, exportJwk(publicKey)] }, null, 2)}\n`);

console.log(Buffer.from(JSON.stringify(exportJwk(privateKey))).toString('base64url'));
