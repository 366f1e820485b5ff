import { createInstance } from 'i18next';
import { LANGUAGES } from '../../domain/accounts.js';
import { redactContactDetails } from '../../runtime/logger.js';
import en from './locales/en.json' with { type: 'json' };
import hi from './locales/hi.json' with { type: 'json' };

const DATE_TIME_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' };

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, hi: { translation: hi } },
  initAsync: false,
  showSupportNotice: false,
  interpolation: { escapeValue: false },
});

function formatValue(name, value, { language, timeZone }) {
  const locale = `${language}-IN`;
  if (value instanceof Date) {
    return value.toLocaleString(locale, { ...DATE_TIME_OPTIONS, timeZone });
  }
  if (name === 'dueDate') {
    return new Date(value).toLocaleDateString(locale, { day: 'numeric', month: 'long', timeZone: 'UTC' });
  }
  return typeof value === 'string' ? redactContactDetails(value) : value;
}

function renderText(type, values, { language, timeZone }) {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, formatValue(name, value, { language, timeZone })]),
  );
  const t = i18n.getFixedT(language);
  return { title: t(`${type}.title`, { replace }), body: t(`${type}.body`, { replace }) };
}

/** Returns `{ [language]: { title, body } }`. Phone numbers and e-mail addresses in `values` are redacted. */
export function renderNotificationText(type, values, timeZone) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, renderText(type, values, { language, timeZone })]));
}
