import { CommonActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import type { MenuGroup } from '../../constants/menu';
import { useTheme } from '../../theme';
import { CARD, IconTile, Row, Rows, Section, Tappable, Text } from '../ui';

/** A group of the More tab. Tiles become rows if they would leave a gap, or the text is enlarged. */
export function MenuSection({ title, tiled, destinations }: MenuGroup) {
  const { tw, textScale } = useTheme();
  const navigation = useNavigation();
  const open = (route: string) => navigation.dispatch(CommonActions.navigate(route));
  return (
    <Section title={title}>
      {tiled && textScale === 1 && destinations.length % 3 === 0 ? (
        <View style={tw`flex-row flex-wrap -m-1`}>
          {destinations.map(({ label, route, ...emblem }) => (
            <View key={route} style={tw`w-1/3 p-1`}>
              <Tappable
                classes={`${CARD} grow items-center gap-1 px-1 pt-3 pb-2`}
                onPress={() => open(route)}
              >
                <IconTile {...emblem} />
                <Text variant="captionStrong" centred>
                  {label}
                </Text>
              </Tappable>
            </View>
          ))}
        </View>
      ) : (
        <Rows>
          {destinations.map(({ label, route, ...emblem }) => (
            <Row key={route} title={label} emblem={emblem} onPress={() => open(route)} />
          ))}
        </Rows>
      )}
    </Section>
  );
}
