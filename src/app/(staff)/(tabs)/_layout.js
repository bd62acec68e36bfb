import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabIcon } from '../../../components/ui/TabIcon';
import { useAccess } from '../../../hooks/useAccess';
import { useThemeColors } from '../../../hooks/useThemeColors';
import { getTabBarOptions } from '../../../theme';

function getTabOptions(title, iconName, isVisible = true) {
  return {
    // A hidden tab keeps its route, so that a link to it reaches the screen's AccessGuard.
    href: isVisible ? undefined : null,
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => <TabIcon name={iconName} focused={focused} />,
  };
}

export default function TabsLayout() {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { hasSection } = useAccess();

  return (
    <Tabs screenOptions={getTabBarOptions(colors, insets)}>
      <Tabs.Screen name="index" options={getTabOptions('Home', 'home')} />
      <Tabs.Screen name="orders" options={getTabOptions('Orders', 'disc', hasSection('orders'))} />
      <Tabs.Screen name="more" options={getTabOptions('More', 'grid')} />
    </Tabs>
  );
}
