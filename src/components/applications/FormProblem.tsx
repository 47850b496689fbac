import { useOnline } from '../../hooks/useOnline';
import { OfflineNote, Problem } from '../common';
import { Text } from '../ui';

interface FormProblemProps {
  form: { error: unknown; hasFaults: boolean };
  whenOffline: string;
}

/**
 * Says beside a long form's button why it wasn't submitted, as the field at fault may be out of
 * sight.
 */
export function FormProblem({ form, whenOffline }: FormProblemProps) {
  const isOnline = useOnline();
  if (!isOnline) return <OfflineNote text={whenOffline} />;
  return (
    <>
      <Problem error={form.error} />
      {form.hasFaults && (
        <Text variant="smallMedium" color="red" centred>
          Something above needs another look.
        </Text>
      )}
    </>
  );
}
