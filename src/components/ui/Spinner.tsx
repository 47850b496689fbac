import { ActivityIndicator } from 'react-native';
import { type Color, colors, useTheme } from '../../theme';
import { Icon } from './Icon';

export function Spinner({ color = 'green', large }: { color?: Color; large?: boolean }) {
  const { reduceMotion } = useTheme();
  return reduceMotion ? (
    <Icon name="hourglass-top" color={color} size={large ? 36 : 20} />
  ) : (
    <ActivityIndicator aria-hidden color={colors[color]} size={large ? 'large' : 'small'} />
  );
}
