import { Tabs } from 'expo-router/js-tabs';

import {
  getTabOptions,
  useChatTabOptions,
  useTabBarOptions,
} from '../../../../components/shell/tabOptions';
import { useAccess } from '../../../../hooks/useAccess';

export default function ClientTabsLayout() {
  const { hasSection } = useAccess();
  const tabBarOptions = useTabBarOptions();
  const chatTabOptions = useChatTabOptions('Chat', 'chatbubble');

  return (
    <Tabs screenOptions={tabBarOptions}>
      <Tabs.Screen name="index" options={getTabOptions('Home', 'home')} />
      <Tabs.Screen
        name="orders"
        options={getTabOptions('My orders', 'disc', hasSection('orders'))}
      />
      <Tabs.Screen
        name="storage"
        options={getTabOptions('Storage', 'cube', hasSection('storage'))}
      />
      <Tabs.Screen
        name="loyalty"
        options={getTabOptions('Loyalty', 'star', hasSection('loyalty'))}
      />
      <Tabs.Screen name="chat" options={chatTabOptions} />
    </Tabs>
  );
}
