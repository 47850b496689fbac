import { useNavigation } from '@react-navigation/native';
import { closedFor } from '../../../domain/branches/wording';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';
import { Placeholder } from '../common';
import { Button } from '../ui';

const WORDS = {
  unpublished: { title: 'No branches listed yet', text: 'We can still help you from here.' },
  allShut: { title: 'No branch is open now', text: 'Clear the filters to see the opening hours.' },
  filters: { title: 'No branches match', text: 'No branch passes all of these filters.' },
  search: {
    title: 'No branches match',
    text: 'Check the spelling, or try a postcode or a place nearby.',
  },
};

interface NoBranchesProps {
  cause: keyof typeof WORDS;
  /** Today's bank holiday, while "Open now" is on. */
  holiday: string | undefined;
  onClearFilters(): void;
}

export function NoBranches({ cause, holiday, onClearFilters }: NoBranchesProps) {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const isFilteredOut = cause === 'allShut' || cause === 'filters';
  const words =
    isFilteredOut && holiday ? { ...WORDS.allShut, title: closedFor(holiday) } : WORDS[cause];
  useAnnouncement(words.title);
  return (
    <Placeholder icon="search-off" {...words}>
      {isFilteredOut ? (
        <Button label="Clear filters" kind="outline" onPress={onClearFilters} />
      ) : (
        <Button
          label="Message support"
          kind="outline"
          onPress={() =>
            navigation.navigate(isUnlocked ? 'Messages' : 'Help', undefined, { pop: true })
          }
        />
      )}
    </Placeholder>
  );
}
