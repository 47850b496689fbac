import { ACCESS, SERVICES } from '../../../domain/branches/model';
import { BranchActions } from '../../components/branches/BranchActions';
import { BranchCard } from '../../components/branches/BranchCard';
import { BranchNotices } from '../../components/branches/BranchNotices';
import { CounterRow } from '../../components/branches/CounterRow';
import { DirectoryAge } from '../../components/branches/DirectoryAge';
import { FeatureList } from '../../components/branches/FeatureList';
import { NextDays } from '../../components/branches/NextDays';
import { BelowTheFold, Loaded, Placeholder, Screen } from '../../components/common';
import { Button } from '../../components/ui';
import { useDirectory } from '../../hooks/useBranches';
import type { ScreenProps } from '../../types/navigation';

export function BranchScreen({ navigation, route }: ScreenProps<'Branch'>) {
  const reading = useDirectory();
  const branch = reading.data?.branches.find(({ id }) => id === route.params.branchId);
  return (
    <Screen
      title={branch?.name ?? 'Branch'}
      footer={branch && <BranchActions branch={branch} />}
      onRefresh={reading.retry}
    >
      <Loaded reading={reading} what="this branch">
        {directory =>
          branch ? (
            <>
              <BranchCard branch={branch} calendar={directory.calendar} />
              <BranchNotices branch={branch} directory={directory} />
              <CounterRow branch={branch} />
              <NextDays branch={branch} calendar={directory.calendar} />

              <FeatureList title="Services" among={SERVICES} branch={branch} />
              <BelowTheFold>
                <FeatureList title="Access" among={ACCESS} branch={branch} />
                <DirectoryAge reading={reading} />
              </BelowTheFold>
            </>
          ) : (
            <Placeholder
              icon="wrong-location"
              title="This branch is no longer listed"
              text="It may have closed or moved. Search for the nearest one."
            >
              <Button
                label="Find a branch"
                kind="outline"
                onPress={() => navigation.popTo('BranchFinder')}
              />
            </Placeholder>
          )
        }
      </Loaded>
    </Screen>
  );
}
