import { Loaded, Placeholder, Screen } from '../../components/common';
import { FeeList } from '../../components/fees/FeeList';
import { Button } from '../../components/ui';
import { useHome } from '../../hooks/useHome';
import type { ScreenProps } from '../../types/navigation';

export function FeesScreen({ navigation }: ScreenProps<'Fees'>) {
  const home = useHome();
  const current = home.data?.current;
  return (
    <Screen title="Fees" scrolls={!current}>
      {current ? (
        <FeeList current={current} home={home} />
      ) : (
        <Loaded reading={home} what="your fees">
          {() => (
            <Placeholder
              icon="savings"
              title="No fees to pay"
              text="Only a current account has a monthly fee."
            >
              <Button
                label="Price list"
                kind="outline"
                onPress={() => navigation.navigate('PriceList')}
              />
            </Placeholder>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
