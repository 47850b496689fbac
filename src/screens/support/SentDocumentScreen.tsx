import { useState } from 'react';
import { Placeholder, Screen, Waiting } from '../../components/common';
import { Button } from '../../components/ui';
import { useStoredPhoto } from '../../hooks/usePhotos';
import { useDevice } from '../../hooks/useRuntime';
import type { ScreenProps } from '../../types/navigation';

function StoredDocument({ mediaKey, name }: { mediaKey: string; name: string }) {
  const { documents } = useDevice();
  const { data: uri, isError, refetch } = useStoredPhoto(mediaKey);
  const [isBroken, setIsBroken] = useState(false);
  const retry = () => refetch().then(() => setIsBroken(false));

  if (isBroken || (isError && !uri)) {
    return (
      <Placeholder
        icon="picture-as-pdf"
        title="We couldn't open this PDF"
        text="Check your connection. If it has a password, send us a copy without one."
      >
        <Button label="Try again" kind="outline" onPress={retry} />
      </Placeholder>
    );
  }
  if (!uri) return <Waiting label="Opening the PDF" onRetry={retry} />;
  return <documents.Viewer uri={uri} label={name} onError={() => setIsBroken(true)} />;
}

export const SentDocumentScreen = ({ route }: ScreenProps<'SentDocument'>) => (
  <Screen isHelp title="PDF" scrolls={false}>
    <StoredDocument {...route.params} />
  </Screen>
);
