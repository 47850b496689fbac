import type { PropsWithChildren } from 'react';
import { useProductRates } from '../../hooks/useProducts';
import { NotLoaded } from '../common';
import { Card, Row } from '../ui';
import { SAVINGS_EMBLEM } from './productLook';
import { SavingsRates } from './SavingsCard';

export function SavingsTerms({ children }: PropsWithChildren) {
  const rates = useProductRates();
  return (
    <Card>
      <Row
        bare
        emblem={SAVINGS_EMBLEM}
        title="Savings account"
        subtitle="No monthly fee and no notice. Interest is worked out daily and paid monthly."
      />
      {rates.data ? (
        <SavingsRates {...rates.data} />
      ) : (
        <NotLoaded reading={rates} what="our rates" />
      )}
      {children}
    </Card>
  );
}
