import { useNavigation } from '@react-navigation/native';
import { OMBUDSMAN_LEAFLET, ombudsmanRights } from '../../../domain/cases/complaints';
import { isPaidInFull, NEXT_STEPS } from '../../../domain/cases/disputes';
import {
  type Case,
  type Complaint,
  type Dispute,
  isLate,
  isOpen,
} from '../../../domain/cases/model';
import { lateAdvice } from '../../../domain/cases/wording';
import { formatSignedPence } from '../../../domain/money/format';
import { useAction } from '../../hooks/useAction';
import { useToday } from '../../hooks/useBankTime';
import { Problem } from '../common';
import { Button, Callout, Card, Row, Section, Text } from '../ui';

export const Words = ({ title, body }: { title: string; body: string }) => (
  <Section title={title}>
    <Card>
      <Text selectable>{body}</Text>
    </Card>
  </Section>
);

function Ombudsman({ title, text }: { title: string; text: string }) {
  const visit = useAction(({ device }) => device.links.website(`https://${OMBUDSMAN_LEAFLET}`));
  return (
    <>
      <Callout icon="balance" title={title} text={text} />
      <Problem error={visit.error} />
      <Button
        label="Read the Ombudsman's leaflet"
        icon="open-in-new"
        kind="link"
        onPress={visit.mutate}
      />
    </>
  );
}

function WayToComplain({ title, text }: { title: string; text: string }) {
  const navigation = useNavigation();
  return (
    <Callout icon="balance" title={title} text={text}>
      <Button
        label="Make a complaint"
        kind="outline"
        onPress={() => navigation.navigate('MakeComplaint')}
      />
    </Callout>
  );
}

const FinalResponse = ({ finalResponse }: Complaint) =>
  finalResponse && (
    <>
      <Words title="Our final response" body={finalResponse.body} />
      <Ombudsman title="Taking it further" text={ombudsmanRights(finalResponse)} />
    </>
  );

function Decision(dispute: Dispute) {
  const navigation = useNavigation();
  const { decision, problem } = dispute;
  if (!decision)
    return isOpen(dispute) && <Words title="What happens next" body={NEXT_STEPS[problem]} />;
  const { reason, reimbursedPence, transactionId } = decision;
  return (
    <>
      <Words title="Our decision" body={reason} />
      {transactionId !== null && (
        <Row
          emblem={{ icon: 'undo', tone: 'green' }}
          title="Paid back"
          figure={formatSignedPence(reimbursedPence)}
          figureColor="green"
          onPress={() => navigation.navigate('Transaction', { transactionId })}
        />
      )}
      {!isPaidInFull(dispute, decision) && (
        <WayToComplain
          title="If you disagree"
          text="You can complain. After that, you may be able to go to the Financial Ombudsman Service, free of charge."
        />
      )}
    </>
  );
}

/** The bank's answer to a case or, until there is one, where the case stands. */
export function CaseAnswer({ shown }: { shown: Case }) {
  const today = useToday();
  const Late = shown.kind === 'complaint' ? Ombudsman : WayToComplain;
  return (
    <>
      {isLate(shown, today) && <Late title="Our answer is late" text={lateAdvice(shown)} />}
      {isOpen(shown) && shown.extendedBecause !== null && (
        <Words title="Why we need more time" body={shown.extendedBecause} />
      )}
      {shown.kind === 'complaint' ? <FinalResponse {...shown} /> : <Decision {...shown} />}
    </>
  );
}
