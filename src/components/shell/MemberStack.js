import { Stack } from 'expo-router';

import { useSession } from '../../hooks/useSession';

/** The stack of a route group that starts with `(tabs)`. */
export function MemberStack() {
  const { user } = useSession();

  // The key discards the previous user's screen state.
  return (
    <Stack key={user?.id} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
