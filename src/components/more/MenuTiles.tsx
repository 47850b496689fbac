import { CommonActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { Destination } from '../../constants/menu';
import { useTheme } from '../../theme';
import { CARD, IconTile, Row, Tappable, Text } from '../ui';

/** Three tiles across, or a plain list at large text. */
export function MenuTiles({ destinations }: { destinations: Destination[] }) {
  const { tw, textScale } = useTheme();
  const navigation = useNavigation();
  const opening = (route: string) => () => navigation.dispatch(CommonActions.navigate(route));

  if (textScale > 1) {
    return destinations.map(({ label, route, ...emblem }) => (
      <Row key={route} title={label} emblem={emblem} onPress={opening(route)} />
    ));
  }
  return (
    <View style={tw`flex-row flex-wrap -m-1`}>
      {destinations.map(({ label, route, ...emblem }) => (
        <View key={route} style={tw`w-1/3 p-1`}>
          <Tappable classes={`${CARD} grow items-center gap-2 px-1 py-3`} onPress={opening(route)}>
            <IconTile {...emblem} />
            <Text variant="captionStrong" centred>
              {label}
            </Text>
          </Tappable>
        </View>
      ))}
    </View>
  );
}
