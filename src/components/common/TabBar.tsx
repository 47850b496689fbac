import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { useUnreadReplies } from '../../hooks/useSupport';
import { useTheme } from '../../theme';
import { Badge, Icon, type IconName, Tappable, withUnread } from '../ui';
import { PayDisc } from './PayDisc';

/** The shares of the width mirror each other, so that Pay is central and the longest label fits. */
const TABS = [
  { route: 'Home', icon: 'home', share: 4 },
  { route: 'Transactions', icon: 'receipt-long', share: 6 },
  { route: 'Pay', icon: 'send', share: 5 },
  { route: 'Help', icon: 'chat-bubble-outline', share: 6 },
  { route: 'More', icon: 'menu', share: 4 },
] as const satisfies {
  route: keyof ReactNavigation.RootParamList;
  icon: IconName;
  share: number;
}[];

/** Leaves Home mounted at the bottom of the stack, with at most this one tab above it. */
const switchTo =
  (name: string) =>
  ({ routes }: { routes: { name: string; key: string }[] }) => {
    const home = routes.find(route => route.name === 'Home') ?? { name: 'Home' };
    const tab = routes.find(route => route.name === name) ?? { name };
    return CommonActions.reset({ routes: name === 'Home' ? [home] : [home, tab] });
  };

export function TabBar() {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const current = useRoute().name;
  const replies = useUnreadReplies();
  const canPay = !!useRead('getHome', {}, { enabled: false }).data?.current;
  const tabs = TABS.filter(({ route }) => route !== 'Pay' || canPay);
  return (
    <View role="tablist" style={tw`flex-row px-1`}>
      {tabs.map(({ route, icon, share }) => {
        const color = route === current ? 'green' : 'secondary';
        const unread = route === 'Help' ? replies : 0;
        return (
          <Tappable
            key={route}
            role="tab"
            aria-label={withUnread(route, unread)}
            aria-selected={route === current}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route}
            classes={`flex-${share} items-center justify-end gap-1 py-2 rounded-control`}
            onPress={() =>
              route === 'Pay' ? navigation.navigate(route) : navigation.dispatch(switchTo(route))
            }
          >
            <View>
              {route === 'Pay' ? (
                <PayDisc classes="size-13 -mt-7" color="lead" />
              ) : (
                <Icon name={icon} color={color} />
              )}
              <Badge count={unread} />
            </View>
            {/* As in the platforms' own tab bars, the labels keep their size so that all fit. */}
            <Text allowFontScaling={false} style={tw`font-strong text-[12px] text-${color}`}>
              {route}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
