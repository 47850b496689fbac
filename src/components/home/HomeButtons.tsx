import { CommonActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { HOME_BUTTONS } from '../../constants/menu';
import { useTheme } from '../../theme';
import { PayDisc } from '../common';
import { IconTile, Tappable, Text } from '../ui';

/** Four round buttons in one row, or in two at large text. */
export function HomeButtons() {
  const { tw, isLargeText } = useTheme();
  const navigation = useNavigation();
  return (
    <View style={tw`flex-row flex-wrap -mb-2`}>
      {HOME_BUTTONS.map(({ label, route, ...emblem }) => (
        <Tappable
          key={route}
          classes={`${isLargeText ? 'w-1/2' : 'w-1/4'} items-center gap-1 py-1 rounded-control`}
          onPress={() => navigation.dispatch(CommonActions.navigate(route))}
        >
          {route === 'Pay' ? (
            <PayDisc classes="size-12" />
          ) : (
            <IconTile {...emblem} shape="circle" />
          )}
          <Text variant="captionStrong" centred>
            {label}
          </Text>
        </Tappable>
      ))}
    </View>
  );
}
