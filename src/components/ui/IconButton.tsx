import { View } from 'react-native';
import type { Color } from '../../theme';
import { Badge } from './Badge';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: Color;
  outlined?: boolean;
  unread?: number;
}

export const withUnread = (label: string, unread: number) =>
  unread > 0 ? `${label}, ${unread} unread` : label;

export function IconButton({ icon, label, onPress, color, outlined, unread = 0 }: IconButtonProps) {
  return (
    <Tappable
      aria-label={withUnread(label, unread)}
      onPress={onPress}
      classes={`items-center justify-center rounded-full ${outlined ? 'bg-card border border-line' : ''}`}
    >
      <View>
        <Icon name={icon} color={color} size={26} />
        <Badge count={unread} />
      </View>
    </Tappable>
  );
}
