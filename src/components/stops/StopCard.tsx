import type { UseMutationResult } from '@tanstack/react-query';
import { howToLift, STOP_EFFECT } from '../../../domain/accounts/stop';
import { isRefusal } from '../../../domain/core/refusal';
import { useHome } from '../../hooks/useHome';
import { useOnline } from '../../hooks/useOnline';
import { usePaymentStop, useStopPayments } from '../../hooks/useStops';
import { useAppSelector } from '../../store';
import { selectIsLocked } from '../../store/sessionSlice';
import { Freshness } from '../common';
import { Button, Callout, Card, Text } from '../ui';
import { PaymentsStopped, STOPPED } from './PaymentsStopped';

/** A call that got no answer may still have reached the bank, so that case claims neither outcome. */
function whyNotStopped(error: Error | null, isOnline: boolean) {
  if (error && !isRefusal(error)) {
    return {
      title: 'Payments may not have been stopped',
      text: "We didn't get an answer. It's safe to try again, or you can call our fraud line.",
    };
  }
  const text = isOnline ? error?.message : "You're offline. Connect, or call our fraud line.";
  return text ? { title: 'Nothing has been stopped', text } : null;
}

interface StopButtonProps {
  label: string;
  stop: Pick<UseMutationResult<unknown, Error, void>, 'error' | 'isPending' | 'mutate'>;
}

export function StopButton({ label, stop }: StopButtonProps) {
  const isOnline = useOnline();
  const failure = stop.isPending ? null : whyNotStopped(stop.error, isOnline);
  return (
    <>
      {failure && <Callout alert tone="amber" icon="error-outline" {...failure} />}
      <Button
        kind="danger"
        icon="block"
        label={label}
        busy={stop.isPending}
        disabled={!isOnline}
        onPress={() => stop.mutate()}
      />
    </>
  );
}

/** Stops payments in one tap, locked or not, and then says that they are stopped. */
export function StopCard() {
  const stop = useStopPayments();
  const isStopped = usePaymentStop() !== null;
  const isLocked = useAppSelector(selectIsLocked);
  const home = useHome();
  if (isStopped) {
    return (
      <>
        <PaymentsStopped alert={stop.isSuccess} />
        <Freshness reading={home} />
      </>
    );
  }
  if (isLocked && stop.data) {
    return <Callout alert {...STOPPED} text={`${STOP_EFFECT} ${howToLift(stop.data)}`} />;
  }
  return (
    <Card>
      <Text role="heading" variant="heading">
        Stop all money leaving
      </Text>
      <Text color="secondary">
        It takes effect at once, on savings too. Money can still come in, and any fee is still due.
        To lift it, you'll prove that it's you.
      </Text>
      <StopButton label="Stop payments now" stop={stop} />
    </Card>
  );
}
