import { ANSWERS } from '../../../domain/support/answers';
import { FindBranchRow } from '../../components/branches/FindBranchRow';
import { Loaded, PriceListRow, Screen } from '../../components/common';
import { MessageUsButton } from '../../components/support/MessageUsButton';
import { PhoneRows } from '../../components/support/PhoneRows';
import { Card, Text } from '../../components/ui';
import { usePrices, usePriceSteps } from '../../hooks/usePrices';
import type { ScreenProps } from '../../types/navigation';

const NEXT_STEPS = { prices: PriceListRow, branches: FindBranchRow, phones: PhoneRows };

export function AnswerScreen({ route }: ScreenProps<'Answer'>) {
  const { question, text, leadsTo } = ANSWERS[route.params.answerId];
  const reading = usePrices();
  const steps = usePriceSteps();
  const NextStep = leadsTo && NEXT_STEPS[leadsTo];
  return (
    <Screen isHelp title="Answer" footer={<MessageUsButton />}>
      <Card classes="gap-3">
        <Text role="heading" variant="heading">
          {question}
        </Text>
        {typeof text === 'string' ? (
          <Text selectable>{text}</Text>
        ) : (
          <Loaded reading={reading} what="today's prices">
            {prices => <Text selectable>{text(prices, steps)}</Text>}
          </Loaded>
        )}
      </Card>
      {NextStep && <NextStep />}
    </Screen>
  );
}
