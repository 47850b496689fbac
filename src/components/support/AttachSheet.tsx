import { useNavigation } from '@react-navigation/native';
import { SIZE_LIMIT } from '../../../domain/support/attachments';
import { useAction } from '../../hooks/useAction';
import { useRuntime } from '../../hooks/useRuntime';
import { attachPicked } from '../../services/attachmentService';
import { useAppSelector } from '../../store';
import type { FileKind } from '../../types/files';
import { Problem } from '../common';
import { Row, Rows, Sheet, Spinner, Text } from '../ui';

const TITLE = 'Attach a file';

export function AttachSheet({ onClose }: { onClose(): void }) {
  const navigation = useNavigation();
  const { backend } = useRuntime();
  const isReplacing = useAppSelector(state => state.support.draft.attachment !== null);
  const pick = useAction(attachPicked);

  const picking = (kind: FileKind) => ({
    singleTap: true,
    disabled: pick.isPending,
    trailing: pick.isPending && pick.variables === kind && <Spinner />,
    // The sheet stays open under the picker, because iOS can't present one over a closing modal.
    onPress: () => pick.mutate(kind, { onSuccess: isAttached => isAttached && onClose() }),
  });

  function takePhoto() {
    onClose();
    navigation.navigate('AddPhoto');
  }

  if (!backend.media) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <Text>We can't accept files at the moment. Describe it in your message instead.</Text>
      </Sheet>
    );
  }
  return (
    <Sheet title={TITLE} isUnderPicker={pick.isPending} onClose={onClose}>
      <Text color="secondary">
        {`Each message can have one file of up to ${SIZE_LIMIT}.`}
        {isReplacing && ' This will replace the one that is attached.'}
      </Text>
      <Problem error={pick.error} />
      <Rows>
        <Row
          emblem={{ icon: 'image', tone: 'green' }}
          title="Choose a photo or screenshot"
          {...picking('photo')}
        />
        <Row
          emblem={{ icon: 'picture-as-pdf', tone: 'red' }}
          title="Choose a PDF"
          {...picking('pdf')}
        />
        <Row
          emblem={{ icon: 'photo-camera', tone: 'blue' }}
          title="Take a photo"
          singleTap
          disabled={pick.isPending}
          onPress={takePhoto}
        />
      </Rows>
    </Sheet>
  );
}
