import { Tabs } from 'expo-router/js-tabs';
import { BottomBarHeightContext } from '../../ui/Screen';
import { TAB_BAR_HEIGHT, TabBar } from './TabBar';

export function TabLayout() {
  return (
    <BottomBarHeightContext value={TAB_BAR_HEIGHT}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="(servers)" />
      </Tabs>
    </BottomBarHeightContext>
  );
}
