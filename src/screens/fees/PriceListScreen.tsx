import { PRICE_ITEMS, PRICE_NAMES, type PriceName } from '../../../domain/fees/prices';
import { RISE_NOTICE_MONTHS } from '../../../domain/fees/publishing';
import { FEE_FREE_MONTHS } from '../../../domain/fees/schedule';
import { formatPrice } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import { Loaded, Screen } from '../../components/common';
import { AnnouncedPrices } from '../../components/fees/AnnouncedPrices';
import { Callout, Row, Rows, Section, Text } from '../../components/ui';
import { usePrices } from '../../hooks/usePrices';

const SECTIONS = { charge: 'Charges', limit: 'Limits' };

const NOTES: Record<PriceName, string> = {
  monthlyFeePence: `Free for a new customer's first ${FEE_FREE_MONTHS} months`,
  chequeChargePence: 'For each cheque',
  internationalFeePence: 'For each payment',
  incomingInternationalFeePence: 'For each payment',
  dailyPaymentLimitPence: 'UK and international together',
  chequeLimitPence: 'Paid in with the app',
  dailyChequeLimitPence: 'Paid in with the app',
};

export function PriceListScreen() {
  const reading = usePrices();
  return (
    <Screen title="Price list" onRefresh={reading.retry}>
      <Loaded reading={reading} what="our prices">
        {prices => (
          <>
            <Text variant="small" color="secondary">
              In force since {formatDate(prices.effectiveFrom)}
            </Text>
            <AnnouncedPrices />
            {Object.entries(SECTIONS).map(([kind, title]) => (
              <Section key={kind} title={title}>
                <Rows>
                  {PRICE_NAMES.filter(name => PRICE_ITEMS[name].kind === kind).map(name => (
                    <Row
                      key={name}
                      title={PRICE_ITEMS[name].label}
                      subtitle={NOTES[name]}
                      figure={prices[name] === 0 ? 'Free' : formatPrice(prices[name])}
                    />
                  ))}
                </Rows>
              </Section>
            ))}
            <Callout
              title="No surprises"
              text={`We tell you at least ${RISE_NOTICE_MONTHS} months before a charge goes up. If the monthly fee takes you below zero, there's no interest or penalty. Savings accounts have no monthly fee.`}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
