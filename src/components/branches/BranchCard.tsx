import { View } from 'react-native';
import type { Branch, BranchCalendar } from '../../../domain/branches/model';
import { useNow } from '../../hooks/useBankTime';
import { useAppDispatch, useAppSelector } from '../../store';
import { myBranchChosen, selectMyBranchId } from '../../store/branchSlice';
import { useTheme } from '../../theme';
import { Button, Card, StatusPill, Text } from '../ui';
import { branchStatus } from './branchLook';

export function BranchCard({ branch, calendar }: { branch: Branch; calendar: BranchCalendar }) {
  const { tw } = useTheme();
  const dispatch = useAppDispatch();
  const isMine = useAppSelector(selectMyBranchId) === branch.id;
  const now = useNow();
  const { address, town, county, postcode, phone } = branch;
  return (
    <Card lead classes="pb-2">
      <StatusPill {...branchStatus(branch, calendar, now)} />
      <View>
        <Text variant="heading" selectable>
          {address ?? 'Street not known'}
        </Text>
        <Text variant="small" color="secondary" selectable>
          {[town ?? 'Town not known', county, postcode].filter(Boolean).join(', ')}
        </Text>
        <Text variant="small" color="secondary" selectable>
          {phone ?? 'Phone number not known'}
        </Text>
      </View>
      <View style={tw`items-start -mx-3`}>
        <Button
          kind="link"
          icon={isMine ? 'star' : 'star-border'}
          label={isMine ? 'Remove as my branch' : 'Make this my branch'}
          onPress={() => dispatch(myBranchChosen(isMine ? null : branch.id))}
        />
      </View>
    </Card>
  );
}
