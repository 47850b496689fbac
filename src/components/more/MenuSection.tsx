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
        <View style={tw`flex-row flex-wrap gap-2`}>
          {destinations.map(({ label, route, ...emblem }) => (
            <Tappable
              key={route}
              classes={`${CARD} w-[30%] grow items-center gap-1 px-1 pt-3 pb-2`}
              onPress={() => open(route)}
            >
              <IconTile {...emblem} />
              <Text variant="captionStrong" centred>
                {label}
              </Text>
            </Tappable>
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
