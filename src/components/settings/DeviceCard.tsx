import { useState } from 'react';
import type { SignedInDevice } from '../../../domain/settings/calls';
import { formatMoment } from '../../../domain/time/format';
import { useOnline } from '../../hooks/useOnline';
import { useRemoveDevice } from '../../hooks/useSettings';
import { Problem } from '../common';
import { Button, Card, Detail, Question, Row } from '../ui';

function RemoveButton({ device: { name, sessionId } }: { device: SignedInDevice }) {
  const isOnline = useOnline();
  const remove = useRemoveDevice();
  const [isAsking, setIsAsking] = useState(false);
  const stopAsking = () => setIsAsking(false);
  return (
    <>
      <Problem error={remove.error} />
      <Button
        kind="danger"
        label={remove.isSuccess ? 'Removed' : `Remove ${name}`}
        disabled={!isOnline || remove.isSuccess}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <Question
          destructive
          title={`Remove ${name}?`}
          text="It will be signed out, and its biometrics will stop working. If you don't recognise it, call our fraud line too."
          confirmLabel="Yes, remove it"
          busy={remove.isPending}
          onConfirm={() => remove.mutate({ sessionId }, { onSettled: stopAsking })}
          onCancel={stopAsking}
        />
      )}
    </>
  );
}

export function DeviceCard({ device }: { device: SignedInDevice }) {
  const { name, isThisDevice, signedInAt, lastUsedAt, biometricsOn } = device;
  return (
    <Card classes="gap-3">
      <Row
        bare
        title={name}
        emblem={{ icon: 'smartphone', tone: isThisDevice ? 'green' : 'blue' }}
      />
      <Detail label="Signed in" value={formatMoment(signedInAt)} />
      {!isThisDevice && <Detail label="Last used" value={formatMoment(lastUsedAt)} />}
      <Detail label="Biometrics" value={biometricsOn ? 'On' : 'Off'} />
      {!isThisDevice && <RemoveButton device={device} />}
    </Card>
  );
}
