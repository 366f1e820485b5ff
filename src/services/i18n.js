// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishCatalogues } from '../locales/en/index.js';
import { hindiCatalogues } from '../locales/hi/index.js';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {},
  nsSeparator: false,
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
});

// Catalogues are merged deeply, so that each feature can add keys under `errors`.
for (const [language, catalogues] of Object.entries({ en: englishCatalogues, hi: hindiCatalogues })) {
  catalogues.forEach((catalogue) => i18n.addResourceBundle(language, 'translation', catalogue, true));
}
