import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN, radius, shadows } from '../../theme';
import { ActionButton } from './ActionButton';

/** An `ActionButton` over the bottom right corner. Pass it as the `floatingButton` of `Screen`. */
export function FloatingButton({ icon = 'add', ...buttonProps }) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottom = PAGE_MARGIN + (isAboveTabBar ? 0 : insets.bottom);
  return <ActionButton icon={icon} style={[styles.button, { bottom }]} {...buttonProps} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: PAGE_MARGIN,
    borderRadius: radius.round,
    ...shadows.floating,
  },
});
