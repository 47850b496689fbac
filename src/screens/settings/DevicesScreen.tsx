import partition from 'lodash-es/partition';
import type { SignedInDevice } from '../../../domain/settings/calls';
import { Loaded, Screen } from '../../components/common';
import { DeviceCard } from '../../components/settings/DeviceCard';
import { Rows, Section, Text } from '../../components/ui';
import { useDevices } from '../../hooks/useSettings';

const cardFor = (device: SignedInDevice) => <DeviceCard key={device.sessionId} device={device} />;

export function DevicesScreen() {
  const reading = useDevices();
  return (
    <Screen title="Devices" onRefresh={reading.retry}>
      <Loaded reading={reading} what="your devices">
        {({ devices }) => {
          const [here, elsewhere] = partition(devices, 'isThisDevice');
          return (
            <>
              <Section title="This phone">{here.map(cardFor)}</Section>
              <Section title="Other devices">
                {elsewhere.length > 0 ? (
                  <Rows>{elsewhere.map(cardFor)}</Rows>
                ) : (
                  <Text color="secondary">You aren't signed in anywhere else.</Text>
                )}
              </Section>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
