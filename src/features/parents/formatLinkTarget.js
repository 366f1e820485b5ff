import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import { i18n } from '../../services/i18n.js';

export function formatLinkCode(code) {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}

/** Formats the phone number or code that a link request names. */
export function formatLinkTarget({ phone, code }) {
  return phone ? formatPhoneNumber(phone) : i18n.t('parents.codeValue', { code: formatLinkCode(code) });
}
