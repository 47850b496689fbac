import { useNavigation } from '@react-navigation/native';
import { useTheme } from '../../theme';
import { Icon, type IconName, Tappable, Text } from '../ui';

interface OfferProps {
  icon: IconName;
  label: string;
  isUrgent?: boolean;
  onPress(): void;
}

/** A suggestion that follows what is being typed. */
export function Offer({ icon, label, isUrgent, onPress }: OfferProps) {
  const { tw } = useTheme();
  const color = isUrgent ? 'red' : 'green';
  return (
    <Tappable
      aria-label={label}
      classes={`flex-row items-center gap-2 px-3 rounded-control ${isUrgent ? 'bg-red-tint' : 'bg-page'}`}
      pressedClasses="bg-selected"
      onPress={onPress}
    >
      <Icon name={icon} color={color} size={20} />
      <Text variant="smallMedium" color={color} numberOfLines={isUrgent ? 3 : 2} style={tw`flex-1`}>
        {label}
      </Text>
      <Icon name="chevron-right" color={color} size={20} />
    </Tappable>
  );
}

export function StopOffer({ to }: { to: 'Fraud' | 'StopPayments' }) {
  const navigation = useNavigation();
  return (
    <Offer
      isUrgent
      icon="gpp-maybe"
      label="Fraud or a lost phone? Stop payments"
      onPress={() => navigation.navigate(to)}
    />
  );
}
