import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmationHost } from '../../components/ConfirmationHost.js';
import { ICON_FONT_SOURCES } from '../../components/Icon.js';
import { SheetUnderlay } from '../../components/SheetUnderlay.js';
import { ToastHost } from '../../components/ToastHost.js';
import { fonts } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { ThemeProvider } from '../../contexts/ThemeContext.js';
import { UserContext } from '../../contexts/UserContext.js';
import { useConnectivity } from '../../services/connectivity.js';
import { useOpenSheets } from '../../services/openSheets.js';
import { loadPreferences, usePreferences } from '../../services/preferences.js';
import { startSession, useSession } from '../../services/session.js';
import { lockPortrait } from '../../utils/orientation.js';
import { LaunchScreen } from './LaunchScreen.js';
import { RootNavigator } from './RootNavigator.js';
import { SignedInEffects } from './SignedInEffects.js';

const FONT_SOURCES = {
  [fonts.medium]: PlusJakartaSans_500Medium,
  [fonts.bold]: PlusJakartaSans_700Bold,
  [fonts.extraBold]: PlusJakartaSans_800ExtraBold,
  ...ICON_FONT_SOURCES,
};

function ScreenArea({ children }) {
  const hasOpenSheet = useOpenSheets(({ sheets }) => sheets.length > 0);
  return (
    <SheetUnderlay isCovered={hasOpenSheet} style={StyleSheet.absoluteFill}>
      {children}
    </SheetUnderlay>
  );
}

export function RootLayout() {
  const { backend, network } = useServices();
  const { status, user } = useSession();
  const arePreferencesLoaded = usePreferences((preferences) => preferences.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const canRender = arePreferencesLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    loadPreferences();
    lockPortrait();
  }, []);
  useEffect(() => network.subscribe((hasNetwork) => useConnectivity.setState({ hasNetwork })), [network]);
  useEffect(() => startSession(backend), [backend]);
  useEffect(() => {
    if (canRender) {
      SplashScreen.hide();
    }
  }, [canRender]);

  if (!canRender) {
    return null;
  }
  if (status === 'loading') {
    return <LaunchScreen />;
  }
  return (
    <GestureHandlerRootView>
      <ThemeProvider>
        {/* The key unmounts every screen and sheet when the user or the role changes. */}
        <UserContext key={user ? `${user.id}:${user.role}` : 'signedOut'} value={user}>
          <BottomSheetModalProvider>
            {user ? <SignedInEffects /> : null}
            <ScreenArea>
              <RootNavigator />
            </ScreenArea>
            <ConfirmationHost />
          </BottomSheetModalProvider>
        </UserContext>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
