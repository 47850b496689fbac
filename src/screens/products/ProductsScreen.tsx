import { eligibilityAnswersIn } from '../../../domain/applications/answers';
import type { Product } from '../../../domain/applications/model';
import { hasOpenAccount } from '../../../domain/home/calls';
import { LOAN_RANGE, TERMS_IN_MONTHS } from '../../../domain/products/loan';
import { formatRate } from '../../../domain/products/rates';
import { Loaded, Screen } from '../../components/common';
import { ProductAction } from '../../components/products/ProductAction';
import { LOAN_EMBLEM } from '../../components/products/productLook';
import { SavingsTerms } from '../../components/products/SavingsTerms';
import { TermsLink } from '../../components/terms/TermsLink';
import { Card, Detail, Row, Text } from '../../components/ui';
import { useHome } from '../../hooks/useHome';
import { useProductRates } from '../../hooks/useProducts';
import { useAppDispatch } from '../../store';
import { answered } from '../../store/applicationSlice';
import type { ScreenProps } from '../../types/navigation';

export function ProductsScreen({ navigation, route }: ScreenProps<'Products'>) {
  const dispatch = useAppDispatch();
  const rates = useProductRates();
  const home = useHome().data;
  const answers = route.params?.answers;

  // Eligibility answers are copied to the draft only once, so that later edits to the draft are
  // kept.
  function carryOver(product: Product) {
    if (!answers) return;
    dispatch(answered({ product, edit: eligibilityAnswersIn(answers) }));
    navigation.setParams({ answers: undefined });
  }

  return (
    <Screen title="Savings and loan" onRefresh={rates.retry}>
      <Loaded reading={rates} what="our rates">
        {({ loanAprBps }) => (
          <>
            <Text color="secondary">You don't need a Coppice current account for either.</Text>
            <SavingsTerms>
              <ProductAction product="savings" onDrafted={carryOver} />
            </SavingsTerms>
            <Card>
              <Row
                bare
                emblem={LOAN_EMBLEM}
                title="Small business loan"
                subtitle="You'll see the full cost before we ask to check your credit."
              />
              <Detail label="APR" value={`${formatRate(loanAprBps)}, fixed`} />
              <Detail label="Borrow" value={LOAN_RANGE} />
              <Detail
                label="Over"
                value={`${TERMS_IN_MONTHS[0]} to ${TERMS_IN_MONTHS.at(-1)} months`}
              />
              <ProductAction product="loan" onDrafted={carryOver} />
            </Card>
            {home?.isEstablished && !hasOpenAccount(home) && (
              <ProductAction product="current" onDrafted={carryOver} />
            )}
            <TermsLink />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
