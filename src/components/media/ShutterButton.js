import { StyleSheet, View } from 'react-native';

import { usePendingAction } from '../../hooks/usePendingAction';
import { useThemeColors } from '../../hooks/useThemeColors';
import { radius, spacing } from '../../theme';
import { Touchable } from '../ui/Touchable';

const ACTION_LABELS = { photo: 'Take photo', record: 'Record video', stop: 'Stop recording' };

export function ShutterButton({ action = 'photo', disabled, onPress }) {
  const colors = useThemeColors();
  const { isPending, runAction } = usePendingAction(onPress);
  const backgroundColor = action === 'photo' ? colors.onNavy : colors.dangerFill;

  return (
    <Touchable
      accessibilityLabel={ACTION_LABELS[action]}
      disabled={disabled || isPending}
      onPress={runAction}
      style={[styles.ring, { borderColor: colors.onNavy }]}
    >
      <View style={[styles.disc, action === 'stop' && styles.square, { backgroundColor }]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: 76, height: 76, padding: spacing.xs, borderWidth: 4, borderRadius: radius.round },
  disc: { flex: 1, borderRadius: radius.round },
  square: { margin: spacing.lg, borderRadius: radius.pill },
});
