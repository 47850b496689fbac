import { useState } from 'react';
import { countOf } from '../../../domain/text/words';
import { useSignOut } from '../../hooks/useSignIn';
import { useAppSelector } from '../../store';
import { selectUnsentCount } from '../../store/supportSlice';
import { Button, Question } from '../ui';

const USUAL = {
  title: 'Sign out?',
  text: "Your details, and any unfinished application, are removed from this phone. We'll text you a code when you come back.",
  confirmLabel: 'Yes, sign out',
};

const withUnsent = (unsent: number) => ({
  title: `Sign out with ${countOf(unsent, 'message')} unsent?`,
  text: "Signing out deletes anything that hasn't reached us. Stay signed in, and we'll send it when we can.",
  confirmLabel: 'Delete and sign out',
  cancelLabel: 'Stay signed in',
});

export function SignOutButton({ kind }: { kind: 'danger' | 'link' }) {
  const signOut = useSignOut();
  const unsent = useAppSelector(selectUnsentCount);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label="Sign out" icon="logout" kind={kind} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Question
          destructive
          {...(unsent > 0 ? withUnsent(unsent) : USUAL)}
          busy={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
