import {
  type Complaint,
  complaintCard,
  OMBUDSMAN_SITE,
  ombudsmanRights,
  OUTCOME_LABELS,
  TOPIC_LABELS,
} from '../../../domain/support/complaints';
import { formatDate, formatMoment } from '../../../domain/time/format';
import { Loaded, Problem, Receipt, Screen } from '../../components/common';
import { AskAbout } from '../../components/support/AskAbout';
import { complaintStatus } from '../../components/support/complaintLook';
import { Button, Callout, Card, DetailCard, Section, Text } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useBankTime';
import { useComplaint } from '../../hooks/useComplaints';
import type { ScreenProps } from '../../types/navigation';

const LATE =
  "We're sorry, and we're still working on it. You needn't wait for us: you may be able to go to the Financial Ombudsman Service now, free of charge.";

function Ombudsman({ title, text }: { title: string; text: string }) {
  const visit = useAction(({ device }) => device.links.website(`https://${OMBUDSMAN_SITE}`));
  return (
    <>
      <Callout icon="balance" title={title} text={text} />
      <Problem error={visit.error} />
      <Button
        label="Visit the Ombudsman's website"
        icon="open-in-new"
        kind="link"
        onPress={visit.mutate}
      />
    </>
  );
}

const Words = ({ title, body }: { title: string; body: string }) => (
  <Section title={title}>
    <Card>
      <Text selectable>{body}</Text>
    </Card>
  </Section>
);

function Particulars({ complaint }: { complaint: Complaint }) {
  const { reference, topic, body, receivedAt, dueOn, finalResponse } = complaint;
  const isLate = useToday() > dueOn && !finalResponse;
  return (
    <>
      <Receipt
        emblem={{ icon: 'flag', tone: 'violet' }}
        status={complaintStatus(complaint)}
        amount={reference}
        title={TOPIC_LABELS[topic]}
      />
      <DetailCard
        details={{
          Made: formatMoment(receivedAt),
          'We must answer by': !finalResponse && formatDate(dueOn),
          'We answered on': finalResponse && formatDate(finalResponse.sentOn),
          Outcome: finalResponse && OUTCOME_LABELS[finalResponse.outcome],
        }}
      />
      {isLate && <Ombudsman title="Our answer is late" text={LATE} />}
      {finalResponse && (
        <>
          <Words title="Our final response" body={finalResponse.body} />
          <Ombudsman title="Taking it further" text={ombudsmanRights(finalResponse)} />
        </>
      )}
      {!!body && <Words title="What you told us" body={body} />}
    </>
  );
}

export function ComplaintScreen({ route }: ScreenProps<'Complaint'>) {
  const reading = useComplaint(route.params.complaintId);
  return (
    <Screen
      isHelp
      title="Complaint"
      footer={reading.data && <AskAbout {...complaintCard(reading.data)} />}
    >
      <Loaded reading={reading} what="this complaint">
        {complaint => <Particulars complaint={complaint} />}
      </Loaded>
    </Screen>
  );
}
