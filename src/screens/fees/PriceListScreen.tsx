import { PRICE_ITEMS, PRICE_NAMES, type PriceName } from '../../../domain/fees/prices';
import { RISE_NOTICE_MONTHS } from '../../../domain/fees/publishing';
import { FEE_FREE_MONTHS } from '../../../domain/fees/schedule';
import { formatPrice } from '../../../domain/money/format';
import { formatDate } from '../../../domain/time/format';
import { CloseAccountRow } from '../../components/closing/CloseAccountRow';
import { BelowTheFold, Loaded, Screen } from '../../components/common';
import { AnnouncedPrices } from '../../components/fees/AnnouncedPrices';
import { Callout, Card, Row, Rows, Section, Text } from '../../components/ui';
import { usePriceList, usePrices } from '../../hooks/usePrices';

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

const FREE = [
  'Sending and receiving UK payments',
  'Paying in cash at a branch',
  'A savings account, and moves to and from it',
  'Statements and support',
  'Closing your account',
];

const EXCHANGE_RATE =
  'We set our own rate for each currency, and never use one that is more than a day old. It can differ from the market rate. You see the rate, the fee and what the payee gets before you confirm. Money from abroad reaches us in pounds, at the rate of the bank or network that converted it.';

export function PriceListScreen() {
  const reading = usePrices();
  const list = usePriceList().data;
  const isChanging = list?.versions.some(({ effectiveFrom }) => effectiveFrom > list.today);
  return (
    <Screen title="Price list" onRefresh={reading.retry}>
      <Loaded reading={reading} what="our prices">
        {prices => (
          <>
            <Text variant="small" color="secondary">
              In force since {formatDate(prices.effectiveFrom)}
            </Text>
            <AnnouncedPrices />
            {isChanging && <CloseAccountRow />}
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
            <Section title="Free">
              <Rows>
                {FREE.map(title => (
                  <Row key={title} title={title} figure="Free" />
                ))}
              </Rows>
            </Section>
            <BelowTheFold>
              <Section title="Exchange rates">
                <Card>
                  <Text variant="small">{EXCHANGE_RATE}</Text>
                </Card>
              </Section>
              <Callout
                title="No surprises"
                text={`We tell you at least ${RISE_NOTICE_MONTHS} months before a charge goes up or a limit comes down. If the monthly fee takes you below zero, there's no interest or penalty.`}
              />
              {!isChanging && <CloseAccountRow />}
            </BelowTheFold>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
