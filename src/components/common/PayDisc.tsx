import { View } from 'react-native';
import { type Color, useTheme } from '../../theme';
import { Icon } from '../ui';

export function PayDisc({ classes, color }: { classes: string; color: Color }) {
  const { tw } = useTheme();
  return (
    <View style={tw`${classes} items-center justify-center rounded-full bg-raised`}>
      <Icon name="send" color={color} size={22} />
    </View>
  );
}
