import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { memo } from 'react';
import { type Color, useTheme } from '../../theme';
import { type Tone, TONES } from '../../theme/tones';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  color?: Color;
  size?: number;
  classes?: string;
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = memo(function Icon({
  name,
  color = 'ink',
  size = 24,
  classes = '',
}: IconProps) {
  const { tw } = useTheme();
  return (
    <MaterialIcons name={name} style={tw`text-[${size}px] text-${color} ${classes}`} aria-hidden />
  );
});

const SHAPES = {
  tile: { classes: 'size-10 leading-[40px] rounded-control', size: 22 },
  circle: { classes: 'size-12 leading-[48px] rounded-full', size: 22 },
  disc: { classes: 'size-20 leading-[80px] rounded-full', size: 40 },
};

export interface Emblem {
  icon: IconName;
  tone: Tone;
}

/** The icon's own box is the tile, which spares every row a view. */
export function IconTile({ icon, tone, shape = 'tile' }: Emblem & { shape?: keyof typeof SHAPES }) {
  const { classes, size } = SHAPES[shape];
  // Grey's usual tint is the colour of the page, so a grey disc needs a darker one.
  const tint = shape === 'disc' && tone === 'grey' ? 'line' : TONES[tone].tint;
  return (
    <Icon
      name={icon}
      color={TONES[tone].color}
      size={size}
      classes={`${classes} bg-${tint} text-center`}
    />
  );
}
