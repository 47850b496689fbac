import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { BranchCalendar } from '../../../domain/branches/model';
import { formatMiles } from '../../../domain/branches/places/distance';
import { keyOf } from '../../../domain/branches/places/spelling';
import type { Hit } from '../../../domain/branches/search/nearest';
import { formatAddress } from '../../../domain/branches/wording';
import { useNow } from '../../hooks/useBankTime';
import { Row } from '../ui';
import { branchStatus } from './branchLook';

export const BranchRow = memo(function BranchRow(props: Hit & { calendar: BranchCalendar }) {
  const { branch, miles, calendar } = props;
  const navigation = useNavigation();
  const now = useNow();
  const namesTown = keyOf(branch.name).includes(keyOf(branch.town ?? ''));
  const address = formatAddress({
    ...branch,
    town: namesTown ? null : branch.town,
    // A no-break space keeps the postcode on one line.
    postcode: branch.postcode?.replace(' ', '\u00a0') ?? null,
  });
  return (
    <Row
      crowded
      emblem={{ icon: 'account-balance', tone: 'green' }}
      title={branch.name}
      subtitle={address || 'Address not known'}
      pill={branchStatus(branch, calendar, now)}
      figure={miles === undefined ? undefined : formatMiles(miles)}
      // Pushed, so that Back returns to the closed branch that suggested this one.
      onPress={() => navigation.dispatch(StackActions.push('Branch', { branchId: branch.id }))}
    />
  );
});
