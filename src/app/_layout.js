import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';

import { NotificationHost } from '../components/notifications/NotificationHost';
import { NavigationTheme } from '../components/shell/NavigationTheme';
import { ToastHost } from '../components/ui/ToastHost';
import { useAccess } from '../hooks/useAccess';
import { useSession } from '../hooks/useSession';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

export default function RootLayout() {
  const { isStaff, isClient } = useAccess();
  const { isSignedIn, user } = useSession();
  const isMember = isStaff || isClient;

  return (
    <NavigationTheme>
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isStaff}>
            <Stack.Screen name="(staff)" />
          </Stack.Protected>
          <Stack.Protected guard={isClient}>
            <Stack.Screen name="(client)/my" />
          </Stack.Protected>
          <Stack.Protected guard={isMember}>
            <Stack.Screen name="notifications" />
          </Stack.Protected>
          <Stack.Protected guard={!isMember}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="account" />
          </Stack.Protected>
        </Stack>
      </BottomSheetModalProvider>
      <ToastHost />
      {user ? <NotificationHost key={user.id} /> : null}
    </NavigationTheme>
  );
}
