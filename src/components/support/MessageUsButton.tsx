import type { ComponentProps } from 'react';
import { useSignInFirst } from '../../hooks/useSignInFirst';
import { navigationRef } from '../../navigation/navigationRef';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';
import { questionDrafted } from '../../store/supportSlice';
import { Button } from '../ui';

interface MessageUsButtonProps extends Pick<ComponentProps<typeof Button>, 'kind'> {
  /** Without one, it says whether the reader must sign in first. */
  label?: string;
  /** What they have already asked Help, to start the message with. */
  question?: string;
}

/** Opens the thread, by way of signing in or unlocking if that is needed. */
export function MessageUsButton({ label, kind, question = '' }: MessageUsButtonProps) {
  const dispatch = useAppDispatch();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const { labelFor, signIn } = useSignInFirst();

  function openThread() {
    dispatch(questionDrafted(question.trim()));
    navigationRef.navigate('Messages', undefined, { pop: true });
  }

  return (
    <Button
      kind={kind}
      label={label ?? (isUnlocked ? 'Message us' : labelFor('Message us'))}
      onPress={isUnlocked ? openThread : () => signIn(openThread)}
    />
  );
}
