import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { matchesFilters } from '../../../domain/branches/filters';
import { formatMiles } from '../../../domain/branches/places/distance';
import { nearestTo } from '../../../domain/branches/search/nearest';
import { useNow } from '../../hooks/useBankTime';
import { useDirectory, useMyBranch, useTradingPlace } from '../../hooks/useBranches';
import { useLastUpdated } from '../../hooks/useLastUpdated';
import { Row } from '../ui';
import { branchStatus } from './branchLook';

/** Help's link to the finder. It names the customer's own branch, or else their nearest. */
export function FindBranchRow() {
  const navigation = useNavigation();
  const directory = useDirectory();
  const { data } = directory;
  const { mine, hasLeft } = useMyBranch(data);
  const from = useTradingPlace()?.point;
  const lastUpdated = useLastUpdated(directory);
  const now = useNow();
  const nearest = useMemo(
    () =>
      data && from && nearestTo(from, data.branches, matchesFilters([], data.calendar, now), 1)[0],
    [data, from, now],
  );
  const shown = mine ?? nearest?.branch;

  function subtitle() {
    const age = lastUpdated ? `, last checked ${lastUpdated}` : '';
    if (mine) return `Your branch is ${mine.name}${age}`;
    const lines = [
      hasLeft && 'Your branch is no longer listed',
      nearest && `Your nearest is ${nearest.branch.name}, ${formatMiles(nearest.miles ?? 0)}${age}`,
    ];
    return lines.filter(Boolean).join('. ') || 'Opening hours, access and directions';
  }

  return (
    <Row
      emblem={{ icon: 'place', tone: 'orange' }}
      title="Find a branch"
      subtitle={subtitle()}
      pill={data && shown && branchStatus(shown, data.calendar, now)}
      onPress={() => navigation.navigate('BranchFinder')}
    />
  );
}
