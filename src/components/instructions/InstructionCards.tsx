import { CommonActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useInstructions } from '../../hooks/useInstructions';
import { KINDS } from '../../services/instructionKinds';
import { useAppDispatch } from '../../store';
import {
  type Instruction,
  instructionDismissed,
  type InstructionKind,
  isInDoubt,
} from '../../store/instructionSlice';
import { useTheme } from '../../theme';
import { Button, Callout, type Emblem } from '../ui';

const LOOKS: Record<Instruction['status'], Emblem & { ending: string; advice?: string }> = {
  sending: { icon: 'schedule', tone: 'blue', ending: 'is being sent' },
  checking: {
    icon: 'schedule',
    tone: 'amber',
    ending: 'may have reached us',
    advice: "We didn't get an answer, so we're checking. Don't send it again.",
  },
  notSent: {
    icon: 'block',
    tone: 'red',
    ending: "wasn't sent",
    advice: "It didn't reach us, and it can't go through later. It's safe to try again.",
  },
  pending: { icon: 'schedule', tone: 'blue', ending: 'reached us' },
  done: { icon: 'check', tone: 'green', ending: 'reached us' },
  rejected: { icon: 'close', tone: 'red', ending: 'was rejected' },
};

export function InstructionCard({
  instruction: { kind, status, summary, reason },
  children,
}: PropsWithChildren<{ instruction: Instruction }>) {
  // Home stays mounted under other screens, so its cards are announced only while it is in view.
  const isFocused = useIsFocused();
  const { noun, endings } = KINDS[kind];
  const { icon, tone, ending, advice } = LOOKS[status];
  const ownEnding = status === 'pending' || status === 'done' ? endings?.[status] : undefined;
  return (
    <Callout
      alert={isFocused}
      icon={icon}
      tone={tone}
      title={`Your ${noun} ${ownEnding ?? ending}`}
      text={[summary, reason ?? advice].filter(Boolean).join('\n')}
    >
      {children}
    </Callout>
  );
}

function Actions({ instruction: { kind, key, id, status } }: { instruction: Instruction }) {
  const { tw } = useTheme();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { receipt, form } = KINDS[kind];
  // A payment that wasn't sent still has a receipt, from which it can be tried again as it was.
  const hasReceipt = status !== 'notSent' || id !== null;
  const [name, params] = hasReceipt ? receipt(id ?? '') : [form];
  return (
    <View style={tw`flex-row flex-wrap -mx-3 -my-2`}>
      <Button
        kind="link"
        label={hasReceipt ? 'See details' : 'Try again'}
        onPress={() => navigation.dispatch(CommonActions.navigate(name, params))}
      />
      <Button kind="link" label="Dismiss" onPress={() => dispatch(instructionDismissed(key))} />
    </View>
  );
}

/**
 * A card for each instruction whose outcome the customer has not seen, optionally of one kind only.
 */
export const InstructionCards = ({ only }: { only?: InstructionKind }) =>
  useInstructions()
    .filter(({ kind }) => kind === (only ?? kind))
    .map(instruction => (
      <InstructionCard key={instruction.key} instruction={instruction}>
        {!isInDoubt(instruction) && <Actions instruction={instruction} />}
      </InstructionCard>
    ));
