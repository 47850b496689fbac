import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { formatSize } from '../../../domain/support/attachments';
import { useRuntime } from '../../hooks/useRuntime';
import { useSingleTap } from '../../hooks/useSingleTap';
import { queueDraft } from '../../services/outboxService';
import { useAppSelector } from '../../store';
import { type Draft, draftChanged } from '../../store/supportSlice';
import { useTheme } from '../../theme';
import { DraftSuggestion } from '../help/DraftSuggestion';
import { KeptPhoto } from '../photos/KeptPhoto';
import { Field, Icon, IconButton, Tappable, Text, TextField } from '../ui';
import { AttachSheet } from './AttachSheet';

interface AttachedProps {
  label: string;
  removeLabel: string;
  onRemove(): void;
}

function Attached({ label, removeLabel, onRemove, children }: PropsWithChildren<AttachedProps>) {
  const { tw, isLargeText } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-3 pl-3 rounded-control bg-sunken`}>
      {children}
      <Text variant="smallMedium" numberOfLines={isLargeText ? 1 : 2} style={tw`flex-1`}>
        {label}
      </Text>
      <IconButton icon="close" label={removeLabel} color="secondary" onPress={onRemove} />
    </View>
  );
}

/** The message box. The draft is in the store, so it outlasts this screen and a restart. */
export function Composer() {
  const { tw, isLargeText } = useTheme();
  const runtime = useRuntime();
  const draft = useAppSelector(state => state.support.draft);
  const [refused, setRefused] = useState<{ draft: Draft; why?: string }>();
  const [isAttaching, setIsAttaching] = useState(false);
  const change = (changed: Partial<Draft>) => runtime.store.dispatch(draftChanged(changed));
  const send = useSingleTap(() => setRefused({ draft, why: queueDraft(runtime) }));
  const { body, about, attachment } = draft;
  const mostLines = isLargeText ? 2 : 3;

  return (
    <>
      <DraftSuggestion />
      {about && (
        <Attached
          label={`About ${about.title}\n${about.subtitle}`}
          removeLabel={`Remove ${about.title}`}
          onRemove={() => change({ about: null })}
        >
          <Icon name="link" color="secondary" size={20} />
        </Attached>
      )}
      {attachment?.kind === 'photo' && (
        <Attached
          label="Photo"
          removeLabel="Remove the photo"
          onRemove={() => change({ attachment: null })}
        >
          <KeptPhoto
            fileName={attachment.fileName}
            label="The photo to send"
            frame="size-10 rounded-small"
          />
        </Attached>
      )}
      {attachment?.kind === 'pdf' && (
        <Attached
          label={`${attachment.name}\nPDF · ${formatSize(attachment.sizeBytes)}`}
          removeLabel="Remove the PDF"
          onRemove={() => change({ attachment: null })}
        >
          <Icon name="picture-as-pdf" color="secondary" size={20} />
        </Attached>
      )}
      <Field error={refused?.draft === draft ? refused.why : undefined}>
        <View style={tw`flex-row items-end gap-2`}>
          <IconButton
            outlined
            singleTap
            icon="attach-file"
            label="Attach a file"
            onPress={() => setIsAttaching(true)}
          />
          <View style={tw`flex-1`}>
            <TextField
              hideLabel
              multiline
              label="Write a message"
              placeholder={isLargeText ? 'Message' : 'Write a message'}
              numberOfLines={body ? mostLines : 1}
              value={body}
              onChange={typed => change({ body: typed })}
            />
          </View>
          <Tappable
            aria-label="Send"
            classes="items-center justify-center rounded-full bg-green"
            pressedClasses="bg-green-pressed"
            aria-disabled={send.isResting}
            onPress={send.onPress}
          >
            <Icon name="send" color="card" size={22} />
          </Tappable>
        </View>
      </Field>
      {isAttaching && <AttachSheet onClose={() => setIsAttaching(false)} />}
    </>
  );
}
