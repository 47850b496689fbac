import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { type AnswerId, ANSWERS } from '../../../domain/support/answers';
import { answerSearch } from '../../../domain/support/answerSearch';
import { countOf } from '../../../domain/text/words';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePrices } from '../../hooks/usePrices';
import { Placeholder } from '../common';
import { Row, Rows, SearchField, Section } from '../ui';
import { MessageUsButton } from './MessageUsButton';

const LONGEST_SEARCH = 200;

const AnswerRow = memo(function AnswerRow({ answerId }: { answerId: AnswerId }) {
  const navigation = useNavigation();
  return (
    <Row
      title={ANSWERS[answerId].question}
      onPress={() => navigation.navigate('Answer', { answerId })}
    />
  );
});

export function AnswerList() {
  const prices = usePrices().data;
  const search = useMemo(() => answerSearch(prices), [prices]);
  const [query, setQuery] = useState('');
  const found = search(query);
  useAnnouncement(query && countOf(found.length, 'answer'));
  return (
    <Section title="Answers">
      <SearchField
        label="Search answers"
        maxLength={LONGEST_SEARCH}
        value={query}
        onChange={setQuery}
      />
      {found.length === 0 ? (
        <Placeholder icon="search-off" title="No answer matches" text="Try other words, or ask us.">
          <MessageUsButton label="Ask us" />
        </Placeholder>
      ) : (
        <Rows>
          {found.map(answerId => (
            <AnswerRow key={answerId} answerId={answerId} />
          ))}
        </Rows>
      )}
    </Section>
  );
}
