import { useState } from 'react';
import { OUTCOME_LABELS } from '../../../domain/cases/complaints';
import { answeredOn, type Case, isFraud, isLate, isOpen } from '../../../domain/cases/model';
import { caseCard, caseName, caseTopic } from '../../../domain/cases/wording';
import { formatSignedPence } from '../../../domain/money/format';
import { formatDate, formatMoment, formatWeekday } from '../../../domain/time/format';
import { CaseAnswer, Words } from '../../components/cases/CaseAnswer';
import { CASE_EMBLEM, caseStatus } from '../../components/cases/CaseRow';
import { Loaded, Problem, Receipt, Screen } from '../../components/common';
import { PaymentsStopped } from '../../components/stops/PaymentsStopped';
import { AskAbout } from '../../components/support/AskAbout';
import { Button, DetailCard, Question, Row, Section } from '../../components/ui';
import { useToday } from '../../hooks/useBankTime';
import { useCase, useWithdrawCase } from '../../hooks/useCases';
import type { ScreenProps } from '../../types/navigation';

function Withdraw({ shown }: { shown: Case }) {
  const withdraw = useWithdrawCase();
  const [isAsking, setIsAsking] = useState(false);
  const close = () => setIsAsking(false);
  const remains =
    shown.kind === 'dispute' && isFraud(shown)
      ? ' Any stop on payments or blocked payee stays until we have checked with you.'
      : '';
  return (
    <>
      <Problem error={withdraw.error} />
      <Button kind="link" label={`Withdraw ${caseName(shown)}`} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Question
          destructive
          title={`Withdraw ${caseName(shown)}?`}
          text={`We'll stop looking into it, and won't answer it.${remains}`}
          confirmLabel="Withdraw"
          cancelLabel="Keep it open"
          busy={withdraw.isPending}
          onConfirm={() => withdraw.mutate({ caseId: shown.id }, { onSettled: close })}
          onCancel={close}
        />
      )}
    </>
  );
}

function Particulars({ shown }: { shown: Case }) {
  const { reference, body, receivedAt, dueOn } = shown;
  const today = useToday();
  const answered = answeredOn(shown);
  const outcome = shown.kind === 'complaint' && shown.finalResponse?.outcome;
  const dispute = shown.kind === 'dispute' ? shown : null;
  return (
    <>
      <Receipt
        emblem={CASE_EMBLEM}
        status={caseStatus(shown, today)}
        amount={reference}
        title={caseTopic(shown)}
      />
      <DetailCard
        details={{
          Opened: formatMoment(receivedAt),
          [isLate(shown, today) ? 'Our answer was due by' : 'We will answer by']:
            isOpen(shown) && `${formatWeekday(dueOn)} ${formatDate(dueOn)}`,
          'We answered on': answered && formatDate(answered),
          Outcome: outcome && OUTCOME_LABELS[outcome],
        }}
      />
      <CaseAnswer shown={shown} />
      {dispute?.problem === 'notMade' && <PaymentsStopped />}
      {dispute && (
        <Section title="What it is about">
          <Row
            title={dispute.entry.counterparty}
            subtitle={formatMoment(dispute.entry.postedAt)}
            figure={formatSignedPence(-dispute.entry.amountPence)}
          />
        </Section>
      )}
      {!!body && <Words title="What you told us" body={body} />}
      {isOpen(shown) && <Withdraw shown={shown} />}
    </>
  );
}

export function CaseScreen({ route }: ScreenProps<'Case'>) {
  const reading = useCase(route.params.caseId);
  return (
    <Screen
      isHelp
      title={reading.data?.kind === 'complaint' ? 'Complaint' : 'Case'}
      onRefresh={reading.retry}
      footer={reading.data && <AskAbout {...caseCard(reading.data)} />}
    >
      <Loaded reading={reading} what="this case">
        {shown => <Particulars shown={shown} />}
      </Loaded>
    </Screen>
  );
}
