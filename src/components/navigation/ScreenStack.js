import { Stack } from 'expo-router';
import { useTheme } from '../../contexts/ThemeContext.js';

export function useStackOptions() {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}

export function ScreenStack() {
  return <Stack screenOptions={useStackOptions()} />;
}
