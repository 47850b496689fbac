import { formatMonth } from '../../../domain/time/format';
import { NotLoaded, Problem, Screen } from '../../components/common';
import { Button } from '../../components/ui';
import { useDevice } from '../../hooks/useRuntime';
import { useSharePdf, useStatement } from '../../hooks/useStatements';
import type { ScreenProps } from '../../types/navigation';

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const { documents } = useDevice();
  const { reading, onUnreadable } = useStatement(route.params);
  const share = useSharePdf();
  const month = formatMonth(route.params.month);
  const pdf = reading.data;

  if (!pdf) {
    return (
      <Screen title={month}>
        <NotLoaded reading={reading} what="this statement" />
      </Screen>
    );
  }
  return (
    <Screen
      title={month}
      scrolls={false}
      footer={
        <>
          <Problem error={share.error} />
          <Button
            label="Share"
            icon="share"
            busy={share.isPending}
            onPress={() => share.mutate(pdf)}
          />
        </>
      }
    >
      <documents.Viewer uri={pdf.uri} label={`Statement for ${month}`} onError={onUnreadable} />
    </Screen>
  );
}
