import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useBankTime';
import { useDirectory } from '../../hooks/useBranches';
import { useLastUpdated } from '../../hooks/useLastUpdated';
import { useAppSelector } from '../../store';
import { selectMyBranchId } from '../../store/branchSlice';
import { Row } from '../ui';
import { branchStatus } from './branchLook';

/**
 * Help's link to the branch finder. It fetches the directory, so the finder works offline from then
 * on.
 */
export function FindBranchRow() {
  const navigation = useNavigation();
  const directory = useDirectory();
  const { data } = directory;
  const myBranchId = useAppSelector(selectMyBranchId);
  const lastUpdated = useLastUpdated(directory);
  const now = useNow();
  const mine = data?.branches.find(({ id }) => id === myBranchId);

  function subtitle() {
    if (!data || !myBranchId) return 'Opening hours, access and directions';
    if (!mine) return 'Your branch is no longer listed';
    const age = lastUpdated ? `, last checked ${lastUpdated}` : '';
    return `Your branch is ${mine.name}${age}`;
  }

  return (
    <Row
      emblem={{ icon: 'place', tone: 'orange' }}
      title="Find a branch"
      subtitle={subtitle()}
      pill={data && mine && branchStatus(mine, data.calendar, now)}
      onPress={() => navigation.navigate('BranchFinder')}
    />
  );
}
