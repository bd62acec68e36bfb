import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabIcon } from '../../../components/ui/TabIcon';
import { useAccess } from '../../../hooks/useAccess';
import { useThemeColors } from '../../../hooks/useThemeColors';
import { getTabBarOptions } from '../../../theme';

function getTabOptions(title, iconName) {
  return {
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
      <Tabs.Protected guard={hasSection('orders')}>
        <Tabs.Screen name="orders" options={getTabOptions('Orders', 'disc')} />
      </Tabs.Protected>
      <Tabs.Screen name="more" options={getTabOptions('More', 'grid')} />
    </Tabs>
  );
}
