import { useOnline } from '../../hooks/useOnline';
import { OfflineNote, Problem } from '../common';
import { Button } from '../ui';

interface SaveFooterProps {
  form: { error: unknown; isSubmitting: boolean; submit(): void };
}

export function SaveFooter({ form }: SaveFooterProps) {
  const isOnline = useOnline();
  return (
    <>
      {isOnline ? <Problem error={form.error} /> : <OfflineNote text="Connect to save this." />}
      <Button label="Save" busy={form.isSubmitting} disabled={!isOnline} onPress={form.submit} />
    </>
  );
}
