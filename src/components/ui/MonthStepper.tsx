import { AccessibilityInfo, View } from 'react-native';
import { type IsoMonth, monthAfter } from '../../../domain/time/calendar';
import { formatMonth } from '../../../domain/time/format';
import { useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface MonthStepperProps {
  month: IsoMonth;
  allows(month: IsoMonth): boolean;
  onChange(month: IsoMonth): void;
}

export function MonthStepper({ month, allows, onChange }: MonthStepperProps) {
  const { tw } = useTheme();
  const step = (label: string, icon: IconName, to: IsoMonth) => (
    <Tappable
      aria-label={label}
      disabled={!allows(to)}
      classes="items-center justify-center rounded-full"
      onPress={() => {
        onChange(to);
        // Only a browser acts on `aria-live` on text.
        AccessibilityInfo.announceForAccessibility(formatMonth(to));
      }}
    >
      <Icon name={icon} color={allows(to) ? 'green' : 'line'} size={28} />
    </Tappable>
  );
  return (
    <View style={tw`flex-row items-center`}>
      {step('Previous month', 'chevron-left', monthAfter(month, -1))}
      <Text aria-live="polite" variant="strong" color="title" centred style={tw`flex-1`}>
        {formatMonth(month)}
      </Text>
      {step('Next month', 'chevron-right', monthAfter(month))}
    </View>
  );
}
