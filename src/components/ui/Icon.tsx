import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import { type Color, colors } from '../../theme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  color?: Color;
  size?: number;
}

/** Decoration only: whatever holds an icon carries the label. */
export const Icon = ({ name, color = 'ink', size = 24 }: IconProps) => (
  <MaterialIcons name={name} size={size} color={colors[color]} aria-hidden />
);
