import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { ANSWERS } from '../../../domain/support/answers';
import { findAnswers, soundsUrgent } from '../../../domain/support/answerSearch';
import { suggestsFraud } from '../../../domain/support/fraudHints';
import { DAY } from '../../../domain/time/clock';
import { useAnswerIndex } from '../../hooks/useAnswerIndex';
import { useNow } from '../../hooks/useBankTime';
import { usePrices } from '../../hooks/usePrices';
import { usePaymentStop } from '../../hooks/useStops';
import { useThread } from '../../hooks/useSupport';
import { useAppSelector } from '../../store';
import { Offer, StopOffer } from './Offer';

/** Until this much is typed, a match says more about the search than about the question. */
const SHORTEST_QUESTION = 12;

const Suggestion = memo(function Suggestion({ body }: { body: string }) {
  const navigation = useNavigation();
  const prices = usePrices().data;
  const isStopped = usePaymentStop() !== null;
  const lastSentAt = useThread().data?.messages.at(-1)?.sentAt ?? 0;
  const isMidConversation = useNow() - lastSentAt < DAY;

  if (!isStopped && soundsUrgent(body)) return <StopOffer to="StopPayments" />;
  if (isMidConversation || body.length < SHORTEST_QUESTION) return null;
  const {
    ids: [answerId],
    fitsWell,
  } = findAnswers(body, prices);
  if (!answerId || !fitsWell) return null;
  return (
    <Offer
      icon="lightbulb-outline"
      label={ANSWERS[answerId].question}
      onPress={() => navigation.navigate('Answer', { answerId, asked: body })}
    />
  );
});

/** Above the message box: Stop payments if the draft suggests fraud, or an answer to a new question. */
export function DraftSuggestion() {
  const isReady = useAnswerIndex();
  // Deferred, so that typing and Send never wait for the search.
  const body = useDeferredValue(useAppSelector(state => state.support.draft.body).trim());
  // A sign or hint of fraud needs no index, so its offer doesn't wait for one.
  return body !== '' && (isReady || suggestsFraud(body)) ? <Suggestion body={body} /> : null;
}
