import { ActionForm, type Entered } from '../../ActionForm';
import { Input } from '../../inputs';
import { asAgent } from '../../server';

const Reason = () => (
  <Input label="Reason, and how you checked it was them" name="reason" required />
);

/** Gets a customer back in, and anyone else out. */
export function RecoveryForms({ userId }: { userId: string }) {
  const why = ({ text }: Entered) => ({ userId, reason: text('reason') });
  return (
    <>
      <ActionForm
        title="Their sign-in"
        actions={{
          'Restore the sign-in': entered => asAgent('restoreSignIn', why(entered)),
          'Sign out every device': entered => asAgent('endSessions', why(entered)),
          'Lift the lock-out': entered => asAgent('liftLockOut', why(entered)),
        }}
      >
        <small>
          Restoring it cancels the password. They choose a new one through the reset e-mail.
        </small>
        <Reason />
      </ActionForm>
      <ActionForm
        title="Change their e-mail address"
        actions={{
          'Change the address': entered =>
            asAgent('changeEmail', { ...why(entered), email: entered.text('email') }),
        }}
      >
        <Input label="New e-mail address" name="email" required />
        <Reason />
      </ActionForm>
    </>
  );
}
