import { Stack } from 'expo-router';
import { useTheme } from '../../contexts/ThemeContext.js';

export function useStackOptions() {
  const { colors } = useTheme();
  return {
    headerShown: false,
    // From iOS 26, a rightward drag anywhere goes back by default, also on the seek bar and on a question.
    fullScreenGestureEnabled: false,
    contentStyle: { backgroundColor: colors.background },
  };
}

export function ScreenStack() {
  return <Stack screenOptions={useStackOptions()} />;
}
