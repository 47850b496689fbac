import { formatMonth } from '../../../domain/time/format';
import { PdfViewer } from '../../components/statements/PdfViewer';
import { usePdf } from '../../hooks/useStatements';
import type { ScreenProps } from '../../types/navigation';

export function StatementScreen({ route }: ScreenProps<'Statement'>) {
  const pdf = usePdf('getStatement', route.params);
  const month = formatMonth(route.params.month);
  return <PdfViewer {...pdf} title={month} label={`Statement for ${month}`} />;
}
