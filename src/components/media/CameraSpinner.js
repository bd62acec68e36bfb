import { ActivityIndicator, StyleSheet } from 'react-native';

import { useThemeColors } from '../../hooks/useThemeColors';

/** Fills the preview's area while the camera permission is pending. */
export function CameraSpinner() {
  const colors = useThemeColors();
  return (
    <ActivityIndicator
      accessibilityLabel="Starting the camera"
      color={colors.onNavy}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
