import { CommonActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Destination } from '../../constants/menu';
import { useTheme } from '../../theme';
import { PayDisc } from '../common';
import { CARD, IconTile, Tappable, Text } from '../ui';

const TILES: Destination[] = [
  { label: 'Pay', route: 'Pay', icon: 'send', tone: 'green' },
  { label: 'Deposit cheque', route: 'DepositCheque', icon: 'photo-camera', tone: 'blue' },
  { label: 'Insights', route: 'Insights', icon: 'insights', tone: 'violet' },
  { label: 'More', route: 'More', icon: 'apps', tone: 'teal' },
];

export function HomeTiles() {
  const { tw, isLargeText } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row flex-wrap -m-1`}>
      {TILES.map(({ label, route, ...emblem }) => {
        const isLead = route === 'Pay';
        return (
          <View key={route} style={tw`${isLargeText ? 'w-full' : 'w-1/2'} p-1`}>
            <Tappable
              classes={`${CARD} ${isLead ? 'bg-lead border-lead' : ''} grow flex-row items-center gap-2 p-3`}
              onPress={() => navigation.dispatch(CommonActions.navigate(route))}
            >
              {isLead ? (
                <PayDisc classes="size-11" color="card" />
              ) : (
                <IconTile {...emblem} shape="circle" />
              )}
              <Text variant="strong" style={tw`flex-1`}>
                {label}
              </Text>
            </Tappable>
          </View>
        );
      })}
    </View>
  );
}
