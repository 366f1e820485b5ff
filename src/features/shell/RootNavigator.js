import { Redirect, Stack } from 'expo-router';
import { ROLES } from '../../../functions/domain/accounts.js';
import { useStackOptions } from '../../components/navigation/ScreenStack.js';
import { useUser } from '../../contexts/UserContext.js';
import { getHomePath } from '../../utils/navigation.js';

/** Each route group exists only for its role. A link into another group does not open. */
export function RootNavigator() {
  const user = useUser();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={!user}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      {ROLES.map((role) => (
        <Stack.Protected key={role} guard={user?.role === role}>
          <Stack.Screen name={`(${role})`} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={Boolean(user)}>
        <Stack.Screen name="(shared)" />
      </Stack.Protected>
    </Stack>
  );
}

export function HomeRedirect() {
  const user = useUser();
  return <Redirect href={user ? getHomePath(user.role) : '/sign-in'} />;
}
