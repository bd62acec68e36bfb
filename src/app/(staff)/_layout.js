import { Stack } from 'expo-router';

import { useOfflinePrefetch } from '../../hooks/useOfflinePrefetch';
import { useSession } from '../../hooks/useSession';

// A deep link to a detail screen keeps the tabs under it, so Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export default function StaffLayout() {
  const { user } = useSession();
  useOfflinePrefetch();

  // The key discards the previous user's screen state.
  return (
    <Stack key={user?.id} screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
