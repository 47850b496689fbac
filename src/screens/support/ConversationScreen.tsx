import { PdfViewer } from '../../components/statements/PdfViewer';
import { Button } from '../../components/ui';
import { useConversation } from '../../hooks/useSupport';
import type { ScreenProps } from '../../types/navigation';

export function ConversationScreen({ navigation, route }: ScreenProps<'Conversation'>) {
  const pdf = useConversation(route.params);
  const beforeSeq = pdf.reading.data?.earlierSeq;
  return (
    <PdfViewer
      {...pdf}
      title={route.params.beforeSeq ? 'Earlier messages' : 'Your conversation'}
      label="Your messages with Coppice"
      what="your conversation"
    >
      {!!beforeSeq && (
        <Button
          label="Open the PDF of earlier messages"
          kind="link"
          onPress={() => navigation.push('Conversation', { beforeSeq })}
        />
      )}
    </PdfViewer>
  );
}
