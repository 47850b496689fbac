import { isActive } from '../../../domain/accounts/status';
import { mainOpenAccount } from '../../../domain/home/calls';
import { ANSWERS } from '../../../domain/support/answers';
import type { HelpAnswer } from '../../../domain/support/answers/model';
import { Loaded, Screen } from '../../components/common';
import { AnswerButtons, OtherTaskButton } from '../../components/help/AnswerButtons';
import { PhoneRows } from '../../components/support/PhoneRows';
import { Callout, Card, Text } from '../../components/ui';
import { useToday } from '../../hooks/useBankTime';
import { useHome, useLastHome } from '../../hooks/useHome';
import { useLastUpdated } from '../../hooks/useLastUpdated';
import { usePrices, usePriceSteps } from '../../hooks/usePrices';
import type { ScreenProps } from '../../types/navigation';

function OwnFacts({ forYou }: Pick<HelpAnswer, 'forYou'>) {
  const home = useLastHome();
  const today = useToday();
  const lastUpdated = useLastUpdated(useHome());
  const own = home && mainOpenAccount(home);
  const facts = own && forYou?.({ ...own, paymentStop: home.paymentStop, today });
  if (!facts) return null;
  const whose = own.account.kind === 'savings' ? 'Your savings account' : 'Your account';
  return (
    <Callout
      tone={isActive(own.account) && !home.paymentStop ? 'green' : 'amber'}
      title={lastUpdated ? `${whose}, last updated ${lastUpdated}` : whose}
      text={facts}
    />
  );
}

export function AnswerScreen({ route: { params } }: ScreenProps<'Answer'>) {
  const { question, text, forYou, otherTask, showsPhones } = ANSWERS[params.answerId];
  const prices = usePrices();
  const monthlyFees = usePriceSteps();
  return (
    <Screen isHelp title="Answer" footer={<AnswerButtons {...params} />}>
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
        {otherTask && <OtherTaskButton task={otherTask} />}
      </Card>
      {showsPhones && <PhoneRows />}
    </Screen>
  );
}
