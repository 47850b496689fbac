import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { memo } from 'react';
import { View } from 'react-native';
import { type Color, colors, useTheme } from '../../theme';
import { type Tone, TONES } from '../../theme/tones';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({ name, color = 'ink', size = 24 }: IconProps) {
  return <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />;
});

const SHAPES = {
  tile: { classes: 'size-10 rounded-control', size: 22 },
  circle: { classes: 'size-12 rounded-full', size: 22 },
  disc: { classes: 'size-20 rounded-full', size: 40 },
};

export interface Emblem {
  icon: IconName;
  tone: Tone;
}

export const IconTile = memo(function IconTile({
  icon,
  tone,
  shape = 'tile',
}: Emblem & { shape?: keyof typeof SHAPES }) {
  const { tw } = useTheme();
  const { classes, size } = SHAPES[shape];
  // Grey's usual tint is the colour of the page, so a grey disc needs a darker one.
  const tint = shape === 'disc' && tone === 'grey' ? 'line' : TONES[tone].tint;
  return (
    <View style={tw`${classes} bg-${tint} items-center justify-center`}>
      <Icon name={icon} color={TONES[tone].color} size={size} />
    </View>
  );
});
