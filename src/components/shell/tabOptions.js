import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccess } from '../../hooks/useAccess';
import { useChatUnreadCount } from '../../hooks/useChats';
import { useThemeColors } from '../../hooks/useThemeColors';
import { getTabBarOptions } from '../../theme';
import { formatBadgeCount } from '../ui/CountIndicator';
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

export function useChatTabOptions(title, iconName) {
  const options = getTabOptions(title, iconName, useAccess().hasSection('chats'));
  const unreadCount = useChatUnreadCount();
  if (unreadCount === 0) return options;

  return {
    ...options,
    tabBarBadge: formatBadgeCount(unreadCount),
    tabBarAccessibilityLabel: `${title}, ${unreadCount} unread`,
  };
}
