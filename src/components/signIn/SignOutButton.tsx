import upperFirst from 'lodash-es/upperFirst';
import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useSignOut } from '../../hooks/useSignIn';
import { useAppSelector } from '../../store';
import { unsentWork } from '../../store/unsentWork';
import { Button, Question } from '../ui';

const USUAL = {
  title: 'Sign out?',
  text: "Your details are removed from this phone. We'll text you a code when you come back.",
  confirmLabel: 'Yes, sign out',
};

const losing = (work: string[]) => ({
  title: "Sign out and lose what you haven't sent?",
  text: ['Signing out deletes:', ...work.map(name => `• ${upperFirst(name)}`)].join('\n'),
  confirmLabel: 'Delete and sign out',
  cancelLabel: 'Stay signed in',
});

export function SignOutButton({ kind }: { kind: 'danger' | 'link' }) {
  const signOut = useSignOut();
  const work = useAppSelector(unsentWork, shallowEqual);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label="Sign out" icon="logout" kind={kind} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Question
          destructive
          {...(work.length > 0 ? losing(work) : USUAL)}
          busy={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
