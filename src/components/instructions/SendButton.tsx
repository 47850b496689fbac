import { useOnline } from '../../hooks/useOnline';
import type { Instruction } from '../../store/instructionSlice';
import { OfflineNote } from '../common';
import { Button, Callout } from '../ui';
import { InstructionCard } from './InstructionCards';

interface SendButtonProps {
  /** From `useInstructionForm`. */
  instruction: { latest?: Instruction; isBusy: boolean };
  label: string;
  kind?: 'destructive';
  whenOffline?: string;
  onPress(): void;
}

function LastTry({ latest }: { latest: Instruction }) {
  if (latest.status !== 'checking' && latest.status !== 'notSent') return null;
  if (!latest.reason) return <InstructionCard instruction={latest} />;
  return <Callout alert tone="red" icon="error-outline" text={latest.reason} />;
}

/** The button that sends an instruction, under what became of the last try. */
export function SendButton(props: SendButtonProps) {
  const { instruction, whenOffline = 'Connect to carry on.', ...button } = props;
  const { latest, isBusy } = instruction;
  const isOnline = useOnline();
  return (
    <>
      {latest && <LastTry latest={latest} />}
      <OfflineNote text={isBusy ? "We'll check as soon as you connect." : whenOffline} />
      <Button {...button} busy={isBusy} disabled={!isOnline} />
    </>
  );
}
