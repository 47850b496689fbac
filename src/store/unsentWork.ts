import { countOf } from '../../domain/text/words';
import type { RootState } from '.';
import { selectUnsentCount } from './supportSlice';

/** Names each thing that exists only on this phone, and so is lost when the session ends. */
export function unsentWork(state: RootState): string[] {
  const { support, cheque, application } = state;
  const unsent = selectUnsentCount(state);
  const hasAnswer = Object.values(application.replies).some(({ text, photo }) => !!text || photo);
  return [
    unsent > 0 && `${countOf(unsent, 'message')} waiting to be sent`,
    !!(support.draft.body || support.draft.photoUri) && 'a draft message',
    !!support.complaintDraft?.body && 'a draft complaint',
    !!(cheque.amount || cheque.front || cheque.back) && 'an unfinished cheque deposit',
    application.drafts.length > 0 && 'an unfinished application',
    hasAnswer && 'a draft answer about your application',
  ].filter(name => name !== false);
}
