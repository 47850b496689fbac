import type { PropsWithChildren } from 'react';
import { useDevice } from '../../hooks/useRuntime';
import { type usePdf, useSharePdf } from '../../hooks/useStatements';
import { NotLoaded, Problem, Screen } from '../common';
import { Button } from '../ui';

interface PdfViewerProps extends ReturnType<typeof usePdf> {
  title: string;
  /** Names the document for a screen reader. */
  label: string;
  /** Names it while it loads, or if it can't be loaded. */
  what?: string;
}

/** A whole screen that shows a PDF and shares it. Its children go under the Share button. */
export function PdfViewer(props: PropsWithChildren<PdfViewerProps>) {
  const { reading, onUnreadable, title, label, what = 'this statement', children } = props;
  const { documents } = useDevice();
  const share = useSharePdf();
  const pdf = reading.data;

  if (!pdf) {
    return (
      <Screen title={title}>
        <NotLoaded reading={reading} what={what} />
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
          {children}
        </>
      }
    >
      <documents.Viewer uri={pdf.uri} label={label} onError={onUnreadable} />
    </Screen>
  );
}
