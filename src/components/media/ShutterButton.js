import { StyleSheet, View } from 'react-native';

import { usePendingAction } from '../../hooks/usePendingAction';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Touchable } from '../ui/Touchable';

export function ShutterButton({ disabled, onPress }) {
  const colors = useThemeColors();
  const { isPending, runAction } = usePendingAction(onPress);

  return (
    <Touchable
      accessibilityLabel="Take photo"
      disabled={disabled || isPending}
      onPress={runAction}
      style={[styles.ring, { borderColor: colors.onNavy }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.onNavy }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, padding: spacing.xs, borderWidth: 4, borderRadius: radius.round },
  disc: { flex: 1, borderRadius: radius.round },
});
