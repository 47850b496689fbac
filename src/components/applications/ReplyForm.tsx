import * as v from 'valibot';
import { uploadedKey } from '../../../domain/applications/answers';
import { answerText } from '../../../domain/applications/fields';
import { useAnswerRequest } from '../../hooks/useApplications';
import { useForm } from '../../hooks/useForm';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch, useAppSelector } from '../../store';
import { type ReplyDraft, replyEdited, replySent } from '../../store/applicationSlice';
import { Problem } from '../common';
import { Button, TextField } from '../ui';
import { PhotoField } from './PhotoField';

const replySchema = v.object({ text: answerText, photo: v.nullable(uploadedKey()) });

const BLANK: ReplyDraft = { text: '', photo: null };

export function ReplyForm({ applicationId, request }: { applicationId: string; request: number }) {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const answer = useAnswerRequest();
  const to = `${applicationId}:${request}`;
  const unsent = useAppSelector(state => state.application.replies[to]);
  const form = useForm({
    schema: replySchema,
    initialValues: { ...BLANK, ...unsent },
    onEdit: edit => dispatch(replyEdited({ to, edit })),
    async onSubmit({ text, photo }) {
      await answer.mutateAsync({ applicationId, request, text, photoKey: photo });
      dispatch(replySent(to));
    },
  });
  return (
    <>
      <TextField {...form.field('text')} label="Your answer" multiline minLines={3} />
      <PhotoField
        {...form.field('photo')}
        removable
        kind="identity"
        label="Document (optional)"
        noun="document photo"
        guidance="If we've asked to see something, show all of it."
      />
      <Problem error={form.error} />
      <Button
        label="Send answer"
        busy={form.isSubmitting}
        disabled={!isOnline}
        onPress={form.submit}
      />
    </>
  );
}
