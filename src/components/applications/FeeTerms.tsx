import { useNavigation } from '@react-navigation/native';
import { newcomerSteps, quoteOf } from '../../../domain/fees/quote';
import { FEE_FREE_MONTHS } from '../../../domain/fees/schedule';
import { type PriceList, usePriceList } from '../../hooks/usePrices';
import { Loaded } from '../common';
import { AnnouncedPrices } from '../fees/AnnouncedPrices';
import { Button, Callout } from '../ui';

export function feeTermsOf(internalSwitch: boolean, { versions, today }: PriceList): string {
  const quote = quoteOf(newcomerSteps(versions, today, internalSwitch));
  return internalSwitch
    ? `No fee-free year: from the start, you pay ${quote}`
    : `No monthly fee for ${FEE_FREE_MONTHS} months, then ${quote}`;
}

export function FeeTerms({ internalSwitch }: { internalSwitch: boolean }) {
  const navigation = useNavigation();
  return (
    <Loaded reading={usePriceList()} what="our fees">
      {prices => (
        <>
          <Callout
            icon="event-repeat"
            title="What you'll pay"
            text={`${feeTermsOf(internalSwitch, prices)} Other charges apply.`}
          />
          <AnnouncedPrices />
          <Button kind="link" label="Price list" onPress={() => navigation.navigate('PriceList')} />
        </>
      )}
    </Loaded>
  );
}
