import { useDevice } from '../../hooks/useRuntime';
import { type usePdf, useSharePdf } from '../../hooks/useStatements';
import { NotLoaded, Problem, Screen } from '../common';
import { Button } from '../ui';

interface PdfViewerProps extends ReturnType<typeof usePdf> {
  title: string;
  /** Names the document for a screen reader. */
  label: string;
}

/** A whole screen that shows a statement and shares it. */
export function PdfViewer({ reading, onUnreadable, title, label }: PdfViewerProps) {
  const { documents } = useDevice();
  const share = useSharePdf();
  const pdf = reading.data;

  if (!pdf) {
    return (
      <Screen title={title}>
        <NotLoaded reading={reading} what="this statement" />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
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
      <documents.Viewer uri={pdf.uri} label={label} onError={onUnreadable} />
    </Screen>
  );
}
