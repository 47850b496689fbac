import {
  blocksPayee,
  NEXT_STEPS,
  PROBLEM_LABELS,
  problemsWith,
} from '../../../domain/cases/disputes';
import type { Problem } from '../../../domain/cases/model';
import { formatRecentDate, formatTime } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import type { Transaction } from '../../../domain/transactions/model';
import { NotLoaded, Screen } from '../../components/common';
import { SendButton } from '../../components/instructions/SendButton';
import { FraudLineRow } from '../../components/support/PhoneRows';
import { transactionLook } from '../../components/transactions/transactionLook';
import { Callout, RadioCards, Row, Section, TextField } from '../../components/ui';
import { useToday } from '../../hooks/useBankTime';
import { useDisputeForm } from '../../hooks/useCases';
import { useOnline } from '../../hooks/useOnline';
import { useTransaction } from '../../hooks/useTransactions';
import type { ScreenProps } from '../../types/navigation';

const TITLE = 'Report a problem';

function whatWeWillDo(problem: Problem, transaction: Transaction): string {
  if (problem === 'notMade') {
    return "We'll stop payments from your account and sign out your other phones straight away. Money can still come in.";
  }
  const block = blocksPayee(problem, transaction) ? "We'll block this payee straight away. " : '';
  return block + NEXT_STEPS[problem];
}

function ReportForm({ transaction }: { transaction: Transaction }) {
  const { id, counterparty, postedAt } = transaction;
  const problems = problemsWith(transaction);
  const { form, dispute } = useDisputeForm(id, problems);
  const today = useToday();
  const isOnline = useOnline();
  const { category, amount, amountColor } = transactionLook(transaction);
  const { problem } = form.values;
  const stops = problem === 'notMade';
  return (
    <Screen
      title={TITLE}
      footer={
        <SendButton
          instruction={dispute}
          label={stops ? 'Stop payments and report' : 'Send report'}
          whenOffline={
            stops
              ? 'Nothing has been stopped. Connect, or call our fraud line.'
              : "Connect to send this. What you've written is saved."
          }
          onPress={form.submit}
        />
      }
    >
      <Row
        emblem={category}
        title={counterparty}
        subtitle={`${formatRecentDate(ukDate(postedAt), today)} at ${formatTime(postedAt)}`}
        figure={amount}
        figureColor={amountColor}
      />
      <Section title="What happened?">
        <RadioCards
          {...form.field('problem')}
          hideLabel
          label="What happened?"
          options={problems.map(value => ({ value, label: PROBLEM_LABELS[value] }))}
        />
      </Section>
      {stops && !isOnline && <FraudLineRow />}
      {problem && <Callout text={whatWeWillDo(problem, transaction)} />}
      <Section title="Tell us more">
        <TextField
          {...form.field('body')}
          hideLabel
          multiline
          readOnly={dispute.isBusy}
          minLines={4}
          label="Tell us more"
        />
      </Section>
    </Screen>
  );
}

export function ReportProblemScreen({ route }: ScreenProps<'ReportProblem'>) {
  const reading = useTransaction(route.params.transactionId);
  if (reading.data) return <ReportForm key={reading.data.id} transaction={reading.data} />;
  return (
    <Screen title={TITLE}>
      <NotLoaded reading={reading} what="this transaction" />
    </Screen>
  );
}
