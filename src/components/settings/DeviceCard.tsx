import { useState } from 'react';
import type { SignedInDevice } from '../../../domain/settings/calls';
import { OFFLINE_UNLOCK_FOR } from '../../../domain/signIn/policy';
import { deviceTag } from '../../../domain/signIn/wording';
import { DAY } from '../../../domain/time/clock';
import { formatMoment } from '../../../domain/time/format';
import { useOnline } from '../../hooks/useOnline';
import { useRemoveDevice } from '../../hooks/useSettings';
import { Problem } from '../common';
import { Button, Card, Detail, Question, Row } from '../ui';

function RemoveButton({ name, sessionId }: { name: string; sessionId: string }) {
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
          text={`It won't be able to pay or see anything new. What's saved on it is wiped when it next connects; until then, its biometrics can open that for up to ${OFFLINE_UNLOCK_FOR / DAY} days. If you don't recognise it, change your password and call our fraud line.`}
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
  const { sessionId, isThisDevice, signedInAt, lastUsedAt, biometricsOn } = device;
  const name = `${device.name} ${deviceTag(sessionId)}`;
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
      {!isThisDevice && <RemoveButton name={name} sessionId={sessionId} />}
    </Card>
  );
}
