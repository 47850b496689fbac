import noop from 'lodash-es/noop';
import { useState } from 'react';
import { View } from 'react-native';
import * as v from 'valibot';
import { isRefusal } from '../../../domain/core/refusal';
import { code as codeSchema, type CodeSent } from '../../../domain/signIn/calls';
import { CODE_LENGTH } from '../../../domain/signIn/policy';
import { countOf } from '../../../domain/text/words';
import { useAction } from '../../hooks/useAction';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useTheme } from '../../theme';
import { Placeholder, Problem } from '../common';
import { Button, Text } from '../ui';
import { CodeBoxes } from './CodeBoxes';

interface CodeFormProps {
  sent: CodeSent;
  confirmLabel?: string;
  onSubmit(code: string): Promise<unknown>;
  onResend(): Promise<CodeSent>;
}

const timed = (sent: CodeSent) => ({
  triesLeft: sent.triesLeft,
  expiresAt: Date.now() + sent.expiresInMs,
  resendAt: Date.now() + sent.resendInMs,
});

const asClock = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

/** Takes a texted code, for any purpose. Tries are few, so it never submits by itself. */
export function CodeForm({ sent, confirmLabel = 'Confirm', onSubmit, onResend }: CodeFormProps) {
  const { tw } = useTheme();
  const [currentCode, setCurrentCode] = useState(() => timed(sent));
  const [typed, setTyped] = useState('');
  const [shapeError, setShapeError] = useState<string>();
  const secondsLeft = useSecondsUntil(currentCode.expiresAt);
  const secondsToResend = useSecondsUntil(currentCode.resendAt);

  const answer = useAction((_runtime, code: string) => onSubmit(code));
  const resend = useAction(() => onResend());

  function countTry(error: unknown) {
    if (!isRefusal(error, 'wrong_code', 'code_expired', 'locked_out')) return;
    const { triesLeft, waitMs = 0 } = error.figures;
    setTyped('');
    setCurrentCode(
      triesLeft
        ? { ...currentCode, triesLeft }
        : { triesLeft: 0, expiresAt: 0, resendAt: Date.now() + waitMs },
    );
  }

  function sendAgain() {
    answer.reset();
    resend.mutateAsync().then(again => {
      setTyped('');
      setCurrentCode(timed(again));
    }, noop);
  }

  function submit() {
    const parsed = v.safeParse(codeSchema, typed);
    setShapeError(parsed.issues?.[0].message);
    resend.reset();
    if (parsed.success) answer.mutateAsync(parsed.output).catch(countTry);
  }

  return (
    <View style={tw`gap-3`}>
      <Placeholder
        icon="verified-user"
        tone="green"
        title="Enter your code"
        text={`We've texted ${CODE_LENGTH} digits to your mobile ending\u00a0${sent.mobileEnding}.`}
      />
      <CodeBoxes
        value={typed}
        error={shapeError}
        onChange={digits => {
          setShapeError(undefined);
          setTyped(digits);
        }}
      />
      <Text variant="small" color="secondary" centred>
        {secondsLeft > 0
          ? `Expires in ${asClock(secondsLeft)} · ${countOf(currentCode.triesLeft, 'try', 'tries')} left`
          : 'This code can no longer be used.'}
      </Text>
      <Problem error={resend.error ?? answer.error} />
      <Button
        label={confirmLabel}
        busy={answer.isPending}
        disabled={secondsLeft === 0}
        onPress={submit}
      />
      <Button
        kind="link"
        label={`Send a new code${secondsToResend > 0 ? ` in ${asClock(secondsToResend)}` : ''}`}
        busy={resend.isPending}
        disabled={secondsToResend > 0 || answer.isPending}
        onPress={sendAgain}
      />
    </View>
  );
}
