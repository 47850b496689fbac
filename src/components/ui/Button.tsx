import noop from 'lodash-es/noop';
import { useSingleTap } from '../../hooks/useSingleTap';
import { useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Tappable } from './Tappable';
import { Text } from './Text';

const BOX = 'min-h-13 px-4 border-2';

const KINDS = {
  primary: { box: `${BOX} bg-green border-green`, pressed: 'bg-green-pressed', color: 'card' },
  outline: { box: `${BOX} bg-card border-green`, pressed: 'bg-selected', color: 'green' },
  danger: { box: `${BOX} bg-card border-red`, pressed: 'bg-red-tint', color: 'red' },
  /** A screen's main action, when it can't be undone. */
  destructive: { box: `${BOX} bg-red border-red`, pressed: 'bg-red-pressed', color: 'card' },
  link: { box: 'px-3', pressed: 'bg-selected', color: 'green' },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
}

/** A double tap counts once. While busy or just pressed, it ignores presses but keeps the focus. */
export function Button(props: ButtonProps) {
  const { label, onPress, kind = 'primary', icon, busy = false, disabled = false } = props;
  const { tw, isLargeText } = useTheme();
  const tap = useSingleTap(onPress);
  const isLink = kind === 'link';
  const color = disabled ? 'secondary' : KINDS[kind].color;
  const box = disabled && !isLink ? `${BOX} bg-sunken border-line` : KINDS[kind].box;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      aria-disabled={busy || tap.isResting}
      disabled={disabled}
      onPressIn={tap.onPressIn}
      onPress={busy ? noop : tap.onPress}
      classes={`${box} flex-row items-center justify-center gap-2 py-2 rounded-control max-w-full`}
      pressedClasses={KINDS[kind].pressed}
    >
      {busy ? (
        <Spinner color={color} />
      ) : (
        icon && !isLargeText && <Icon name={icon} color={color} size={20} />
      )}
      <Text
        variant={isLink ? 'smallStrong' : 'subheading'}
        color={color}
        centred
        style={tw`shrink`}
      >
        {label}
      </Text>
    </Tappable>
  );
}
