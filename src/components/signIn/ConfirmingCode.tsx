import { useRef, useState } from 'react';
import type { CodeSent } from '../../../domain/signIn/calls';
import { useProveOwnPassword } from '../../hooks/useSignIn';
import { needsPassword } from '../../services/passwordFirst';
import { Placeholder } from '../common';
import { CodeForm } from './CodeForm';
import { PasswordForm } from './PasswordForm';

interface ConfirmingCodeProps {
  /** Null if the bank wants the password before it texts a code. */
  sent: CodeSent | null;
  confirmLabel: string;
  onRequest(password: { passwordToken?: string }): Promise<CodeSent>;
  onSubmit(code: string): Promise<unknown>;
  onLeave?(): void;
}

/** Takes a code in an open session, and before it the password whenever the bank asks for that. */
export function ConfirmingCode({ sent: first, onRequest, onLeave, ...form }: ConfirmingCodeProps) {
  const [sent, setSent] = useState(first);
  const proved = useRef({});
  const prove = useProveOwnPassword();

  async function requestWith(password: string) {
    proved.current = { passwordToken: await prove.mutateAsync(password) };
    setSent(await onRequest(proved.current));
  }

  const resend = () =>
    onRequest(proved.current).catch((error: unknown) => {
      if (needsPassword(error)) setSent(null);
      throw error;
    });

  if (sent) return <CodeForm {...form} sent={sent} onResend={resend} />;
  return (
    <>
      <Placeholder
        icon="password"
        tone="green"
        title="Enter your password"
        text="We check it before we text a code, in case someone else has your phone."
      />
      <PasswordForm onSubmit={requestWith} onLeave={onLeave} />
    </>
  );
}
