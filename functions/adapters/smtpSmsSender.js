import nodemailer from 'nodemailer';
import { SECOND_MS } from '../domain/durations.js';
import { getRequiredSetting } from '../runtime/settings.js';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

/** Implements `SmsSender` with one e-mail per message to an email-to-SMS gateway. TLS is mandatory. */
export function createSmtpSmsSender(environment) {
  const port = Number(getRequiredSetting(environment, 'SMTP_PORT'));
  const senderAddress = getRequiredSetting(environment, 'SMTP_FROM');
  const gatewayDomain = getRequiredSetting(environment, 'SMS_GATEWAY_DOMAIN');
  const transport = nodemailer.createTransport({
    host: getRequiredSetting(environment, 'SMTP_HOST'),
    port,
    secure: port === IMPLICIT_TLS_PORT,
    requireTLS: true,
    tls: { ca: environment.SMTP_CA_CERTIFICATE || undefined },
    auth: {
      user: getRequiredSetting(environment, 'SMTP_USER'),
      pass: getRequiredSetting(environment, 'SMTP_PASSWORD'),
    },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendSms({ phone, text }) {
      await transport.sendMail({ from: senderAddress, to: `${phone.replace('+', '')}@${gatewayDomain}`, text });
    },
  };
}
