import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createSmtpSmsSender } from '../../functions/adapters/smtpSmsSender.js';

const SMS = { phone: '+919000000001', text: '123456 is your Marigold code.' };
const CERTIFICATE_ARGUMENTS =
  'req -x509 -newkey rsa:2048 -nodes -keyout - -subj /CN=gateway -addext subjectAltName=IP:127.0.0.1';

const keyAndCertificate = execFileSync('openssl', CERTIFICATE_ARGUMENTS.split(' '), {
  encoding: 'utf8',
  stdio: 'pipe',
});

async function startGateway(testContext, serverOptions = {}) {
  const messages = [];
  const server = new SMTPServer({
    key: keyAndCertificate,
    cert: keyAndCertificate,
    closeTimeout: 100,
    onAuth: ({ username, password }, _session, callback) =>
      callback(password === 'secret' ? null : new Error('Invalid login'), { user: username }),
    async onData(stream, session, callback) {
      messages.push({
        recipient: session.envelope.rcptTo[0].address,
        isEncrypted: session.secure,
        source: await readText(stream),
      });
      callback();
    },
    ...serverOptions,
  });
  // A client that rejects the certificate resets the connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => server.close());

  const settings = {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(server.server.address().port),
    SMTP_USER: 'marigold',
    SMTP_PASSWORD: 'secret',
    SMTP_FROM: 'otp@institute.example',
    SMTP_CA_CERTIFICATE: keyAndCertificate,
    SMS_GATEWAY_DOMAIN: 'sms.example',
  };
  return { messages, settings };
}

test("delivers the text to the phone's gateway address over TLS", async (testContext) => {
  const { messages, settings } = await startGateway(testContext);

  await createSmtpSmsSender(settings).sendSms(SMS);

  const [{ source, ...envelope }] = messages;
  assert.deepEqual(envelope, { recipient: '919000000001@sms.example', isEncrypted: true });
  assert.match(source, /123456 is your Marigold code\./);
});

test('refuses a gateway without TLS', async (testContext) => {
  const { settings } = await startGateway(testContext, { disabledCommands: ['STARTTLS'], allowInsecureAuth: true });

  await assert.rejects(createSmtpSmsSender(settings).sendSms(SMS), /STARTTLS/);
});

test('refuses an untrusted certificate', async (testContext) => {
  const { settings } = await startGateway(testContext);

  await assert.rejects(createSmtpSmsSender({ ...settings, SMTP_CA_CERTIFICATE: '' }).sendSms(SMS), /certificate/);
});

test('reports a rejected login', async (testContext) => {
  const { settings } = await startGateway(testContext);

  await assert.rejects(createSmtpSmsSender({ ...settings, SMTP_PASSWORD: 'wrong' }).sendSms(SMS), /Invalid login/);
});

test('names a missing setting', () => {
  assert.throws(() => createSmtpSmsSender({}), /SMTP_PORT/);
});
