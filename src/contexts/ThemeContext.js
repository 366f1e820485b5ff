import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors } from '../constants/colors.js';
import { usePreferences } from '../services/preferences.js';

const LIGHT_THEME = { isDark: false, colors: lightColors };
const DARK_THEME = { isDark: true, colors: darkColors };

const ThemeContext = createContext(LIGHT_THEME);

/** `scheme` ('light' or 'dark') overrides the user's preference for a subtree. */
export function ThemeProvider({ scheme, children }) {
  const systemScheme = useColorScheme();
  const themePreference = usePreferences((preferences) => preferences.theme);
  const preferredScheme = themePreference === 'system' ? systemScheme : themePreference;

  return (
    <ThemeContext value={(scheme ?? preferredScheme) === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}
