import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { useSingleTap } from '../../hooks/useSingleTap';
import { queueDraft } from '../../services/outboxService';
import { useAppSelector } from '../../store';
import { type Draft, draftChanged } from '../../store/supportSlice';
import { useTheme } from '../../theme';
import { Picture } from '../photos/Picture';
import { Field, Icon, IconButton, Tappable, Text, TextField } from '../ui';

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
export function Composer({ onAddPhoto }: { onAddPhoto(): void }) {
  const { tw, isLargeText } = useTheme();
  const runtime = useRuntime();
  const draft = useAppSelector(state => state.support.draft);
  const [refused, setRefused] = useState<{ draft: Draft; why?: string }>();
  const change = (changed: Partial<Draft>) => runtime.store.dispatch(draftChanged(changed));
  const send = useSingleTap(() => setRefused({ draft, why: queueDraft(runtime) }));
  const { body, about, photoUri } = draft;
  const mostLines = isLargeText ? 2 : 3;

  return (
    <>
      {about && (
        <Attached
          label={`About ${about.title}\n${about.subtitle}`}
          removeLabel={`Remove ${about.title}`}
          onRemove={() => change({ about: null })}
        >
          <Icon name="attach-file" color="secondary" size={20} />
        </Attached>
      )}
      {photoUri !== null && (
        <Attached
          label="Photo"
          removeLabel="Remove the photo"
          onRemove={() => change({ photoUri: null })}
        >
          <Picture uri={photoUri} label="The photo to send" frame="size-10 rounded-small" />
        </Attached>
      )}
      <Field error={refused?.draft === draft ? refused.why : undefined}>
        <View style={tw`flex-row items-end gap-2`}>
          <IconButton
            outlined
            icon="photo-camera"
            label={photoUri ? 'Replace the photo' : 'Add a photo'}
            onPress={onAddPhoto}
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
    </>
  );
}
