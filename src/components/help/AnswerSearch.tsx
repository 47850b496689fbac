import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, useDeferredValue, useState } from 'react';
import {
  ANSWER_IDS,
  type AnswerId,
  ANSWERS,
  COMMON_ANSWER_IDS,
} from '../../../domain/support/answers';
import { findAnswers, LONGEST_QUERY } from '../../../domain/support/answerSearch';
import { suggestsFraud } from '../../../domain/support/fraudHints';
import { countOf } from '../../../domain/text/words';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAnswerIndex } from '../../hooks/useAnswerIndex';
import { usePrices } from '../../hooks/usePrices';
import { usePaymentStop } from '../../hooks/useStops';
import { useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';
import { useTheme } from '../../theme';
import { MessageUsButton } from '../support/MessageUsButton';
import { Button, Card, Row, Rows, SearchField, Section, Text } from '../ui';
import { StopOffer } from './Offer';

const NO_ANSWER = "We couldn't find a good match";

function AnswerRows({ ids, asked }: { ids: AnswerId[]; asked?: string }) {
  const navigation = useNavigation();
  return (
    <Rows>
      {ids.map(answerId => (
        <Row
          key={answerId}
          title={ANSWERS[answerId].question}
          onPress={() => navigation.navigate('Answer', { answerId, asked })}
        />
      ))}
    </Rows>
  );
}

const Results = memo(function Results({ query }: { query: string }) {
  const { ids, fitsWell } = findAnswers(query, usePrices().data);
  const isStopped = usePaymentStop() !== null;
  useAnnouncement(fitsWell ? countOf(ids.length, 'answer') : NO_ANSWER);
  const answers = ids.length > 0 && (
    <Section title={fitsWell ? 'Best answers' : 'Closest answers'}>
      <AnswerRows ids={ids} asked={query} />
    </Section>
  );
  return (
    <>
      {!isStopped && suggestsFraud(query) && <StopOffer to="Fraud" />}
      {fitsWell && answers}
      <Card>
        <Text variant="strong">{fitsWell ? 'Not what you need?' : NO_ANSWER}</Text>
        <Text variant="small" color="secondary">
          Try other words, or send your question to a person.
        </Text>
        <MessageUsButton label="Ask us" kind="outline" question={query} />
      </Card>
      {!fitsWell && answers}
    </>
  );
});

const CommonQuestions = memo(function CommonQuestions() {
  const [showsAll, setShowsAll] = useState(false);
  const others = ANSWER_IDS.filter(id => !COMMON_ANSWER_IDS.includes(id));
  const ids = showsAll ? [...COMMON_ANSWER_IDS, ...others] : COMMON_ANSWER_IDS;
  // A customer's cases push all but the first questions out of sight, so the rest are drawn later.
  const drawn = useDeferredValue(Infinity, useAppSelector(selectIsUnlocked) ? 2 : Infinity);
  return (
    <Section title="Common questions">
      <AnswerRows ids={ids.slice(0, drawn)} />
      {!showsAll && drawn >= ids.length && (
        <Button label="Show all questions" kind="link" onPress={() => setShowsAll(true)} />
      )}
    </Section>
  );
});

/** Help's search field. What it finds goes above `children`, and the common questions below them. */
export function AnswerSearch({ children }: PropsWithChildren) {
  const { isLargeText } = useTheme();
  const [typed, setTyped] = useState('');
  const isReady = useAnswerIndex();
  // Deferred, so that a key never waits for the results.
  const query = useDeferredValue(isReady ? typed.trim() : '');
  return (
    <>
      <SearchField
        label="Search answers"
        placeholder={isLargeText ? 'Search' : 'What do you need help with?'}
        maxLength={LONGEST_QUERY}
        value={typed}
        onChange={setTyped}
      />
      {query !== '' && <Results query={query} />}
      {children}
      {query === '' && <CommonQuestions />}
    </>
  );
}
