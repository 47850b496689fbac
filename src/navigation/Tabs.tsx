import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, useDeferredValue, useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabBar } from '../components/common/TabBar';
import { CoveredContext, useIsCovered } from '../hooks/useIsCovered';
import { HomeScreen } from '../screens/account/HomeScreen';
import { MoreScreen } from '../screens/account/MoreScreen';
import { HelpScreen } from '../screens/support/HelpScreen';
import { TransactionsScreen } from '../screens/transactions/TransactionsScreen';
import type { TabName } from '../types/navigation';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

function TabFrame({ children }: PropsWithChildren) {
  const { key } = useRoute();
  const isHidden = useNavigationState(({ routes, index }) => routes[index]?.key !== key);
  const isLocked = useIsCovered();
  // Covering changes nothing that shows, but redraws all that reads, so it waits for the switch.
  const isCovered = useDeferredValue(isHidden) || isLocked;
  const insets = useSafeAreaInsets();
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <SafeAreaInsetsContext value={aboveTabBar}>
      <CoveredContext value={isCovered}>{children}</CoveredContext>
    </SafeAreaInsetsContext>
  );
}

const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const framed = ({ children }: PropsWithChildren) => <TabFrame>{children}</TabFrame>;

/** A tab stays mounted once it has been opened, so it keeps its place and what was typed. */
export const Tabs = () => (
  <Tab.Navigator tabBar={tabBar} screenLayout={framed} screenOptions={{ headerShown: false }}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Transactions" component={TransactionsScreen} />
    <Tab.Screen name="Help" component={HelpScreen} />
    <Tab.Screen name="More" component={MoreScreen} />
  </Tab.Navigator>
);
