import { Stack } from 'expo-router';
import { useStackOptions } from '../../components/navigation/ScreenStack.js';
import { useSession } from '../../services/session.js';

export function AuthStack() {
  const needsProfile = useSession((session) => session.status === 'needsProfile');
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={!needsProfile}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify-code" />
      </Stack.Protected>
      <Stack.Protected guard={needsProfile}>
        <Stack.Screen name="create-profile" />
      </Stack.Protected>
    </Stack>
  );
}
