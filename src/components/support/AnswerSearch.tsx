import { useNavigation } from '@react-navigation/native';
import { memo, type PropsWithChildren, useMemo, useState } from 'react';
import { type AnswerId, ANSWERS } from '../../../domain/support/answers';
import { answerSearch } from '../../../domain/support/answerSearch';
import { countOf } from '../../../domain/text/words';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePrices } from '../../hooks/usePrices';
import { useTheme } from '../../theme';
import { Deferred, Placeholder } from '../common';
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

const Answers = ({ ids }: { ids: AnswerId[] }) =>
  ids.length === 0 ? (
    <Placeholder icon="search-off" title="No answer matches" text="Try other words, or ask us.">
      <MessageUsButton label="Ask us" />
    </Placeholder>
  ) : (
    <Rows>
      {ids.map(answerId => (
        <AnswerRow key={answerId} answerId={answerId} />
      ))}
    </Rows>
  );

/** Help's search field. What it finds goes above `children`, and the common questions below them. */
export function AnswerSearch({ children }: PropsWithChildren) {
  const { isLargeText } = useTheme();
  const prices = usePrices().data;
  const search = useMemo(() => answerSearch(prices), [prices]);
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';
  const found = search(query);
  useAnnouncement(query && countOf(found.length, 'answer'));
  return (
    <>
      <SearchField
        label="Search answers"
        placeholder={isLargeText ? 'Search' : 'What do you need help with?'}
        maxLength={LONGEST_SEARCH}
        value={query}
        onChange={setQuery}
      />
      {isSearching && <Answers ids={found} />}
      {children}
      {!isSearching && (
        <Deferred>
          <Section title="Common questions">
            <Answers ids={found} />
          </Section>
        </Deferred>
      )}
    </>
  );
}
