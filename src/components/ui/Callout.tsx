import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../theme';
import { type Tone, TONES } from '../../theme/tones';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  /** Screen readers say it as it appears. */
  alert?: boolean;
}

export function Callout(props: PropsWithChildren<CalloutProps>) {
  const { tone = 'blue', icon, title, text, alert, children } = props;
  const { tw, isLargeText } = useTheme();
  const { color, tint } = TONES[tone];
  useAnnouncement(alert ? [title, text].filter(Boolean).join('. ') : null);
  return (
    <View
      role={alert ? 'alert' : undefined}
      style={tw`flex-row gap-3 px-4 py-3 rounded-card bg-${tint}`}
    >
      {icon && !isLargeText && <Icon name={icon} color={color} size={20} />}
      <View style={tw`flex-1 gap-1`}>
        {!!title && (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        )}
        {!!text && <Text variant="small">{text}</Text>}
        {!!children && <View style={tw`gap-2 py-1`}>{children}</View>}
      </View>
    </View>
  );
}
