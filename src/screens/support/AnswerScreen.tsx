import { ANSWERS } from '../../../domain/support/answers';
import type { HelpAnswer } from '../../../domain/support/answers/model';
import { Loaded, Screen } from '../../components/common';
import { AnswerButtons } from '../../components/help/AnswerButtons';
import { PhoneRows } from '../../components/support/PhoneRows';
import { Callout, Card, Text } from '../../components/ui';
import { useHome, useOwnAccount } from '../../hooks/useHome';
import { useLastUpdated } from '../../hooks/useLastUpdated';
import { usePrices, usePriceSteps } from '../../hooks/usePrices';
import type { ScreenProps } from '../../types/navigation';

function OwnFacts({ forYou }: Pick<HelpAnswer, 'forYou'>) {
  const own = useOwnAccount();
  const lastUpdated = useLastUpdated(useHome());
  const facts = own && own.account.status !== 'closed' && forYou?.(own);
  if (!facts) return null;
  const title = lastUpdated ? `Your account, last updated ${lastUpdated}` : 'Your account';
  return <Callout tone="green" title={title} text={facts} />;
}

export function AnswerScreen({ route: { params } }: ScreenProps<'Answer'>) {
  const { question, text, forYou, tasks, showsPhones } = ANSWERS[params.answerId];
  const prices = usePrices();
  const monthlyFees = usePriceSteps();
  return (
    <Screen
      isHelp
      title="Answer"
      footer={<AnswerButtons tasks={tasks} question={params.asked ?? question} />}
    >
      <Card classes="gap-3">
        <Text role="heading" variant="heading">
          {question}
        </Text>
        <OwnFacts forYou={forYou} />
        {typeof text === 'string' ? (
          <Text selectable>{text}</Text>
        ) : (
          <Loaded reading={prices} what="today's prices">
            {today => monthlyFees && <Text selectable>{text(today, monthlyFees)}</Text>}
          </Loaded>
        )}
      </Card>
      {showsPhones && <PhoneRows />}
    </Screen>
  );
}
