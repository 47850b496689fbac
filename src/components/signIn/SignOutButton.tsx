import { useState } from 'react';
import { useSignOut } from '../../hooks/useSignIn';
import { Button, Question } from '../ui';

export function SignOutButton({ kind }: { kind: 'danger' | 'link' }) {
  const signOut = useSignOut();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button label="Sign out" icon="logout" kind={kind} onPress={() => setIsAsking(true)} />
      {isAsking && (
        <Question
          destructive
          title="Sign out?"
          text="Your account's details are removed from this phone. You'll need your password and a code to get back in."
          confirmLabel="Yes, sign out"
          busy={signOut.isPending}
          onConfirm={signOut.mutate}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
