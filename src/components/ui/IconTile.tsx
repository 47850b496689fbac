import { View } from 'react-native';
import { useTheme } from '../../theme';
import { type Tone, TONES } from '../../theme/tones';
import { Icon, type IconName } from './Icon';

const SHAPES = {
  tile: { classes: 'size-11 rounded-control', size: 22 },
  circle: { classes: 'size-11 rounded-full', size: 22 },
  disc: { classes: 'size-20 rounded-full', size: 40 },
};

export interface Emblem {
  icon: IconName;
  tone: Tone;
}

export function IconTile({ icon, tone, shape = 'tile' }: Emblem & { shape?: keyof typeof SHAPES }) {
  const { tw } = useTheme();
  const { classes, size } = SHAPES[shape];
  return (
    <View style={tw`${classes} bg-${TONES[tone].tint} items-center justify-center`}>
      <Icon name={icon} color={TONES[tone].color} size={size} />
    </View>
  );
}
