import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useThemeColors } from '../../hooks/useThemeColors';

/** The frame of the camera and the viewer, which is dark in both themes. */
export function MediaScreen({ children }) {
  const colors = useThemeColors();
  const isFocused = useIsFocused();

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
      {isFocused ? <StatusBar style="light" /> : null}
      <View style={styles.fill}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
