import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';

import { CallHost } from '../components/calls/CallHost';
import { ChatHost } from '../components/chats/ChatHost';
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
      <CallHost>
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
              <Stack.Screen name="chats/[id]" />
              <Stack.Screen name="chat-media" />
            </Stack.Protected>
            <Stack.Protected guard={isStaff}>
              <Stack.Screen name="chats/new" />
              <Stack.Screen name="chats/order/[id]" />
              <Stack.Screen name="chats/client/[id]" />
            </Stack.Protected>
            <Stack.Protected guard={!isMember}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="account" />
            </Stack.Protected>
          </Stack>
        </BottomSheetModalProvider>
      </CallHost>
      <ToastHost />
      {user ? <ChatHost userId={user.id} /> : null}
      {user ? <NotificationHost key={user.id} /> : null}
    </NavigationTheme>
  );
}
