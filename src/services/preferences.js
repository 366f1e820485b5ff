import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { LANGUAGES } from '../../functions/domain/accounts.js';
import { i18n } from './i18n.js';
import { deviceStorage } from './storage.js';

/** The settings of this phone. `theme` is 'system', 'light' or 'dark'. */
export const usePreferences = create(() => ({ isLoaded: false, theme: 'system', language: 'en' }));

function getDeviceLanguage() {
  const languageCodes = getLocales().map(({ languageCode }) => languageCode);
  return languageCodes.find((languageCode) => LANGUAGES.includes(languageCode)) ?? 'en';
}

export async function loadPreferences() {
  const { theme = 'system', language = getDeviceLanguage() } = (await deviceStorage.getItem('preferences')) ?? {};
  await i18n.changeLanguage(language);
  usePreferences.setState({ isLoaded: true, theme, language });
}

export async function updatePreferences(changes) {
  usePreferences.setState(changes);
  const { theme, language } = usePreferences.getState();
  await i18n.changeLanguage(language);
  await deviceStorage.setItem('preferences', { theme, language });
}
