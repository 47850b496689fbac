import { PRODUCT_NAMES } from '../../domain/applications/model';
import { hasWords } from '../../domain/support/messages';
import { countOf } from '../../domain/text/words';
import type { RootState } from '.';
import { selectUnsentCount } from './supportSlice';

/** Names each thing that exists only on this phone, and so is lost when the session ends. */
export function unsentWork(state: RootState): string[] {
  const { support, cheque, application } = state;
  const { draft, complaintDraft, disputeDrafts } = support;
  const unsent = selectUnsentCount(state);
  const hasAnswer = Object.values(application.replies).some(
    ({ text = '', photo }) => hasWords(text) || photo,
  );
  return [
    unsent > 0 && `${countOf(unsent, 'message')} waiting to be sent`,
    (hasWords(draft.body) || !!draft.attachment) && 'a draft message',
    hasWords(complaintDraft?.body ?? '') && 'a draft complaint',
    disputeDrafts.length > 0 && `${countOf(disputeDrafts.length, 'unsent report')} of a problem`,
    !!(cheque.amount || cheque.front || cheque.back) && 'an unfinished cheque deposit',
    ...application.drafts.map(
      ({ product }) => `an unfinished ${PRODUCT_NAMES[product]} application`,
    ),
    hasAnswer && 'a draft answer about your application',
  ].filter(name => name !== false);
}
