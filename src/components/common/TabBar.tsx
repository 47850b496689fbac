import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { isStayingOpen } from '../../../domain/accounts/status';
import { useRead } from '../../hooks/useRead';
import { useUnreadReplies } from '../../hooks/useSupport';
import { useTheme } from '../../theme';
import { Badged, Icon, type IconName, Tappable, withUnread } from '../ui';

/** On a small phone "Transactions" needs extra width. Help gets the same, to keep Pay central. */
const TABS = [
  { route: 'Home', icon: 'home', isWide: false },
  { route: 'Transactions', icon: 'receipt-long', isWide: true },
  { route: 'Pay', icon: 'send', isWide: false },
  { route: 'Help', icon: 'chat-bubble-outline', isWide: true },
  { route: 'More', icon: 'menu', isWide: false },
] as const satisfies {
  route: keyof ReactNavigation.RootParamList;
  icon: IconName;
  isWide: boolean;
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
  const account = useRead('getHome', {}, { enabled: false }).data?.current?.account;
  const canPay = account && isStayingOpen(account);
  const tabs = TABS.filter(({ route }) => route !== 'Pay' || canPay);
  return (
    <View role="tablist" style={tw`flex-row`}>
      {tabs.map(({ route, icon, isWide }) => {
        const isCurrent = route === current;
        const color = isCurrent ? 'green' : 'secondary';
        const font = isCurrent ? 'font-heading' : 'font-regular';
        const unread = route === 'Help' ? replies : 0;
        return (
          <Tappable
            key={route}
            role="tab"
            aria-label={withUnread(route, unread)}
            aria-selected={isCurrent}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={route}
            classes={`flex-1 ${isWide ? 'min-w-19' : ''} h-16 items-center justify-end gap-[5px] pb-1.5 rounded-control`}
            onPress={() =>
              route === 'Pay' ? navigation.navigate(route) : navigation.dispatch(switchTo(route))
            }
          >
            {route === 'Pay' ? (
              <PayDisc classes="w-13 h-8 -my-1" />
            ) : (
              <Badged count={unread}>
                <Icon name={icon} color={color} />
              </Badged>
            )}
            {/* As in the platforms' own tab bars, the labels keep their size so that all fit. */}
            <Text
              allowFontScaling={false}
              style={tw`${font} text-[12px] leading-[16px] text-${color}`}
            >
              {route}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

/** Pay's bright icon on its dark disc, in the bar and on Home. `classes` give the size. */
export function PayDisc({ classes }: { classes: string }) {
  const { tw } = useTheme();
  return (
    <View style={tw`${classes} items-center justify-center rounded-full bg-charcoal`}>
      <Icon name="send" color="lime" size={22} />
    </View>
  );
}
