import { fraudLineHours } from '../../../domain/support/desk';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useBankTime';
import { useHome } from '../../hooks/useHome';
import { useDesk } from '../../hooks/useSupport';
import { NotLoaded } from '../common';
import { Callout, Card, type Emblem, Row, Rows } from '../ui';

interface PhoneRowProps {
  emblem: Emblem;
  title: string;
  number: string | null | undefined;
  hours?: string;
}

function PhoneRow({ number, hours, ...row }: PhoneRowProps) {
  const reading = useDesk();
  const dial = useAction(({ device }, to: string) => device.links.call(to));
  if (!number) {
    return (
      <Card>
        <NotLoaded reading={reading} what="our phone number" />
      </Card>
    );
  }
  return (
    <>
      <Row
        {...row}
        subtitle={hours ? `${number} · ${hours}` : number}
        singleTap
        onPress={() => dial.mutate(number)}
      />
      {dial.isError && (
        <Card>
          <Callout
            alert
            tone="red"
            icon="error-outline"
            text={`This device couldn't start the call. Dial ${number} from a phone.`}
          />
        </Card>
      )}
    </>
  );
}

export function CallUsRow() {
  const desk = useDesk().data;
  return <PhoneRow emblem={{ icon: 'call', tone: 'green' }} title="Call us" number={desk?.phone} />;
}

export function FraudLineRow() {
  const desk = useDesk().data;
  const home = useHome().data;
  const now = useNow();
  return (
    <PhoneRow
      emblem={{ icon: 'call', tone: 'red' }}
      title="Call our fraud line"
      number={(desk ?? home)?.fraudPhone}
      hours={desk && fraudLineHours(desk, now)}
    />
  );
}

export const PhoneRows = () => (
  <Rows>
    <FraudLineRow />
    <CallUsRow />
  </Rows>
);
