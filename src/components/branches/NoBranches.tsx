import { useNavigation } from '@react-navigation/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';
import { Placeholder } from '../common';
import { Button } from '../ui';

const WORDS = {
  unpublished: { title: 'No branches listed yet', text: 'We can still help you from here.' },
  filters: { title: 'No branches match', text: 'Turn off a filter, or try another town.' },
  search: {
    title: 'No branches match',
    text: 'Check the spelling, or try a larger town nearby or a postcode.',
  },
};

export function NoBranches({ cause }: { cause: keyof typeof WORDS }) {
  const navigation = useNavigation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  useAnnouncement(WORDS[cause].title);
  return (
    <Placeholder icon="search-off" {...WORDS[cause]}>
      <Button
        label="Message support"
        kind="outline"
        onPress={() =>
          navigation.navigate(isUnlocked ? 'Messages' : 'Help', undefined, { pop: true })
        }
      />
    </Placeholder>
  );
}
