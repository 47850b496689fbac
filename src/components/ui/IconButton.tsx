import type { PropsWithChildren } from 'react';
import { Text, View } from 'react-native';
import { type Color, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { SingleTappable } from './SingleTappable';
import { Tappable } from './Tappable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: Color;
  outlined?: boolean;
  unread?: number;
  /** Set it if a press starts something or opens a sheet, so that a double tap counts once. */
  singleTap?: boolean;
}

export const withUnread = (label: string, unread: number) =>
  unread > 0 ? `${label}, ${unread} unread` : label;

export function IconButton(props: IconButtonProps) {
  const { icon, label, onPress, color, outlined, unread = 0, singleTap } = props;
  const Control = singleTap ? SingleTappable : Tappable;
  return (
    <Control
      aria-label={withUnread(label, unread)}
      onPress={onPress}
      classes={`items-center justify-center rounded-full ${outlined ? 'bg-card border border-line' : ''}`}
    >
      <Badged count={unread}>
        <Icon name={icon} color={color} size={26} />
      </Badged>
    </Control>
  );
}

/** Puts a count on the corner of an icon. It keeps the icon's size, and the control's label repeats it. */
export function Badged({ count, children }: PropsWithChildren<{ count: number }>) {
  const { tw } = useTheme();
  if (count <= 0) return children;
  return (
    <View>
      {children}
      <View
        aria-hidden
        style={tw`absolute -top-2 -right-3 h-5 min-w-5 px-1 rounded-full bg-red items-center justify-center`}
      >
        <Text allowFontScaling={false} style={tw`font-heavy text-[12px] text-card`}>
          {count > 9 ? '9+' : count}
        </Text>
      </View>
    </View>
  );
}
