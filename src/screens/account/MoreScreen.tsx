import { Deferred, Screen } from '../../components/common';
import { MenuSection } from '../../components/more/MenuSection';
import { SignOutButton } from '../../components/signIn/SignOutButton';
import { Row } from '../../components/ui';
import { moreMenu } from '../../constants/menu';
import { useHome } from '../../hooks/useHome';
import type { ScreenProps } from '../../types/navigation';

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const home = useHome().data;
  const hasAccount = [home?.current, home?.savings].some(
    each => each && each.account.status !== 'closed',
  );
  const [first, ...later] = moreMenu(home).map(group => (
    <MenuSection key={group.title} {...group} />
  ));
  return (
    <Screen isTab title="More">
      {!!home?.businessName && (
        <Row
          emblem={{ icon: 'store', tone: 'green' }}
          title={home.businessName}
          subtitle={hasAccount ? 'Account details and IBAN' : undefined}
          onPress={() => navigation.navigate(hasAccount ? 'GetPaid' : 'Profile')}
        />
      )}
      {first}
      <Deferred>
        {later}
        <SignOutButton kind="danger" />
      </Deferred>
    </Screen>
  );
}
