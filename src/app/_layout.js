import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';

import { NavigationTheme } from '../components/shell/NavigationTheme';
import { ToastHost } from '../components/ui/ToastHost';
import { useAccess } from '../hooks/useAccess';

export { CrashScreen as ErrorBoundary } from '../components/shell/CrashScreen';

export default function RootLayout() {
  const { isStaff } = useAccess();

  return (
    <NavigationTheme>
      <BottomSheetModalProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isStaff}>
            <Stack.Screen name="(staff)" />
          </Stack.Protected>
          <Stack.Protected guard={!isStaff}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationTheme>
  );
}
