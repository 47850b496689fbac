import { useNavigation } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { type AnswerId, ANSWERS } from '../../../domain/support/answers';
import { answerSearch } from '../../../domain/support/answerSearch';
import { countOf } from '../../../domain/text/words';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePrices } from '../../hooks/usePrices';
import { useTheme } from '../../theme';
import { Placeholder } from '../common';
import { CARD, Row, SearchField, Section } from '../ui';
import { MessageUsButton } from './MessageUsButton';

const LONGEST_SEARCH = 200;

const AnswerRow = memo(function AnswerRow({ answerId }: { answerId: AnswerId }) {
  const navigation = useNavigation();
  return (
    <Row
      bare
      title={ANSWERS[answerId].question}
      onPress={() => navigation.navigate('Answer', { answerId })}
    />
  );
});

export function AnswerList() {
  const { tw } = useTheme();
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
        <View style={tw`${CARD} px-4 py-1`}>
          {found.map((answerId, place) => (
            <View key={answerId} style={tw`py-1 ${place > 0 ? 'border-t border-line' : ''}`}>
              <AnswerRow answerId={answerId} />
            </View>
          ))}
        </View>
      )}
    </Section>
  );
}
