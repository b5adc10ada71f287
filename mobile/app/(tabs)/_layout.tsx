import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, TABS } from '@/components/ui/tab-bar';
import { colors } from '@/constants/theme';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: colors.ground } }}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
