import { Tabs } from 'expo-router/js-tabs';

import {
  getTabOptions,
  useChatTabOptions,
  useTabBarOptions,
} from '../../../components/shell/tabOptions';
import { useAccess } from '../../../hooks/useAccess';

export default function TabsLayout() {
  const tabBarOptions = useTabBarOptions();
  const chatTabOptions = useChatTabOptions('Chats', 'chatbubbles');
  const { hasSection } = useAccess();

  return (
    <Tabs screenOptions={tabBarOptions}>
      <Tabs.Screen name="index" options={getTabOptions('Home', 'home')} />
      <Tabs.Screen name="orders" options={getTabOptions('Orders', 'disc', hasSection('orders'))} />
      <Tabs.Screen
        name="schedule"
        options={getTabOptions('Schedule', 'calendar', hasSection('schedule'))}
      />
      <Tabs.Screen name="chats" options={chatTabOptions} />
      <Tabs.Screen name="more" options={getTabOptions('More', 'grid')} />
    </Tabs>
  );
}
