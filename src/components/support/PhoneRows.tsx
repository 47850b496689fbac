import { useAction } from '../../hooks/useAction';
import { useDesk } from '../../hooks/useSupport';
import { NotLoaded } from '../common';
import { Callout, Row, Rows } from '../ui';

export function PhoneRows() {
  const reading = useDesk();
  const dial = useAction(({ device }, number: string) => device.links.call(number));
  if (!reading.data) return <NotLoaded reading={reading} what="our phone numbers" />;
  const { phone, fraudPhone } = reading.data;
  return (
    <>
      <Rows>
        <Row
          emblem={{ icon: 'gpp-maybe', tone: 'red' }}
          title="Report fraud"
          subtitle={fraudPhone}
          onPress={() => dial.mutate(fraudPhone)}
        />
        <Row
          emblem={{ icon: 'call', tone: 'green' }}
          title="Call us"
          subtitle={phone}
          onPress={() => dial.mutate(phone)}
        />
      </Rows>
      {dial.isError && (
        <Callout
          alert
          tone="red"
          icon="error-outline"
          text={`This device couldn't start the call. Dial ${dial.variables} from a phone.`}
        />
      )}
    </>
  );
}
