import { openURL } from 'expo-linking';
import { i18n } from '../services/i18n.js';
import { showToast } from '../services/toast.js';

/** Opens the dialer with `phone`. A device without one shows the number instead. */
export function openDialer(phone) {
  openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
    showToast(i18n.t('institute.noDialer', { phone }), 'info'),
  );
}
