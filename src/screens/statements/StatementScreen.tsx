import { isRefusal } from '../../../domain/core/refusal';
import { firstDayOf, lastDayOf } from '../../../domain/time/calendar';
import { formatMonth } from '../../../domain/time/format';
import { Placeholder, Screen } from '../../components/common';
import { PdfViewer } from '../../components/statements/PdfViewer';
import { Button } from '../../components/ui';
import { usePdf } from '../../hooks/useStatements';
import type { ScreenProps } from '../../types/navigation';

export function StatementScreen({ navigation, route }: ScreenProps<'Statement'>) {
  const { accountId, month } = route.params;
  const pdf = usePdf('getStatement', route.params);
  const title = formatMonth(month);
  const { error } = pdf.reading;
  if (!isRefusal(error, 'over_limit'))
    return <PdfViewer {...pdf} title={title} label={`Statement for ${title}`} />;

  const dates = { from: firstDayOf(month), to: lastDayOf(month) };
  return (
    <Screen title={title}>
      <Placeholder icon="description" title="Too long for a statement" text={error.message}>
        <Button
          label="Export this month"
          onPress={() => navigation.navigate('Export', { accountId, ...dates })}
        />
      </Placeholder>
    </Screen>
  );
}
