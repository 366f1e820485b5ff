import { Tabs } from 'expo-router';
import { ROLE_TABS } from '../../constants/navigation.js';
import { BottomInsetContext } from '../../contexts/BottomInsetContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { FloatingTabBar, TAB_BAR_HEIGHT, useTabBarOffset } from './FloatingTabBar.js';

export function RoleTabs() {
  const tabs = ROLE_TABS[useUser().role];
  const bottomInset = useTabBarOffset() + TAB_BAR_HEIGHT;

  return (
    <BottomInsetContext value={bottomInset}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} tabs={tabs} />}
      >
        {tabs.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </BottomInsetContext>
  );
}
