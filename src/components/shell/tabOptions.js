import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeColors } from '../../hooks/useThemeColors';
import { getTabBarOptions } from '../../theme';
import { TabIcon } from '../ui/TabIcon';

export function useTabBarOptions() {
  return getTabBarOptions(useThemeColors(), useSafeAreaInsets());
}

export function getTabOptions(title, iconName, isVisible = true) {
  return {
    // A hidden tab keeps its route, so that a link to it reaches the screen's AccessGuard.
    href: isVisible ? undefined : null,
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon name={iconName} focused={focused} />,
  };
}
