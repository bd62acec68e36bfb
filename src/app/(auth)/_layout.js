import { Stack } from 'expo-router';

import { useSession } from '../../hooks/useSession';

export default function AuthLayout() {
  const { isSignedIn } = useSession();

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="welcome" />
        <Stack.Screen name="create-company" />
        <Stack.Screen name="join-company" />
      </Stack.Protected>
    </Stack>
  );
}
