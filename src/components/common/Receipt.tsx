import { View } from 'react-native';
import { type Color, useTheme } from '../../theme';
import { TONES } from '../../theme/tones';
import { type Emblem, IconTile, type Status, Text } from '../ui';

interface ReceiptProps {
  emblem: Emblem;
  status: Status;
  amount: string;
  amountColor?: Color;
  title: string;
}

const LONG_AMOUNT = 11;

/** The head of a receipt or a detail screen. A `DetailCard` usually follows it. */
export function Receipt({ emblem, status, amount, amountColor, title }: ReceiptProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center gap-1 py-3`}>
      <IconTile icon={emblem.icon} tone={emblem.tone} shape="disc" />
      <Text variant="label" color={TONES[status.tone].color} centred style={tw`pt-3`}>
        {status.label}
      </Text>
      <Text variant={amount.length > LONG_AMOUNT ? 'display' : 'hero'} color={amountColor} centred>
        {amount}
      </Text>
      <Text variant="strong" centred>
        {title}
      </Text>
    </View>
  );
}
