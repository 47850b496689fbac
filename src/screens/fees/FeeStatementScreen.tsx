import { PdfViewer } from '../../components/statements/PdfViewer';
import { usePdf } from '../../hooks/useStatements';
import type { ScreenProps } from '../../types/navigation';

export function FeeStatementScreen({ route }: ScreenProps<'FeeStatement'>) {
  const pdf = usePdf('getFeeStatement', route.params);
  return <PdfViewer {...pdf} title="Statement of fees" label="Your statement of fees" />;
}
