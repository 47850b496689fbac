import { useNavigation } from '@react-navigation/native';
import { FEE_FREE_MONTHS } from '../../../domain/fees/schedule';
import { formatPrice } from '../../../domain/money/format';
import { usePrices } from '../../hooks/usePrices';
import { Loaded } from '../common';
import { AnnouncedPrices } from '../fees/AnnouncedPrices';
import { Button, Callout } from '../ui';

export const feeTermsOf = (internalSwitch: boolean, monthlyFeePence: number): string =>
  internalSwitch
    ? `No fee-free year: you pay ${formatPrice(monthlyFeePence)} a month from the start.`
    : `No monthly fee for ${FEE_FREE_MONTHS} months, then ${formatPrice(monthlyFeePence)} a month.`;

export function FeeTerms({ internalSwitch }: { internalSwitch: boolean }) {
  const navigation = useNavigation();
  return (
    <Loaded reading={usePrices()} what="our fees">
      {({ monthlyFeePence }) => (
        <>
          <Callout
            icon="event-repeat"
            title="What you'll pay"
            text={`${feeTermsOf(internalSwitch, monthlyFeePence)} Other charges apply.`}
          />
          <AnnouncedPrices />
          <Button kind="link" label="Price list" onPress={() => navigation.navigate('PriceList')} />
        </>
      )}
    </Loaded>
  );
}
