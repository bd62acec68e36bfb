import { ScrollView, StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';
import { PAGE_MARGIN } from '../../theme';
import { PermissionDeniedView } from '../media/PermissionDeniedView';
import { EmptyView } from '../ui/EmptyView';

/** Replaces the preview when the permission is denied or the camera fails to start. */
export function CameraFallback({
  isDenied,
  deniedMessage = 'Allow the camera to photograph wheels, or add photos from your library below.',
  failureMessage = 'Another app may be using it. You can still add photos from your library below.',
  onRetry,
}) {
  const colors = useThemeColors();

  return (
    <ScrollView style={{ backgroundColor: colors.surface }} contentContainerStyle={styles.content}>
      {isDenied ? (
        <PermissionDeniedView
          icon="camera-outline"
          title="Camera access is off"
          message={deniedMessage}
        />
      ) : (
        <EmptyView
          icon="camera-outline"
          title="The camera didn’t start"
          message={failureMessage}
          actionLabel="Retry"
          onAction={onRetry}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: PAGE_MARGIN },
});
