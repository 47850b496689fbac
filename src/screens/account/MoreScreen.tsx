import { BelowTheFold, Screen } from '../../components/common';
import { MenuSection } from '../../components/more/MenuSection';
import { SignOutButton } from '../../components/signIn/SignOutButton';
import { Row } from '../../components/ui';
import { moreMenu } from '../../constants/menu';
import { useHome } from '../../hooks/useHome';
import type { ScreenProps } from '../../types/navigation';

const GROUPS_IN_VIEW = 3;

export function MoreScreen({ navigation }: ScreenProps<'More'>) {
  const home = useHome().data;
  const hasAccount = [home?.current, home?.savings].some(
    each => each && each.account.status !== 'closed',
  );
  const groups = moreMenu(home).map(group => <MenuSection key={group.title} {...group} />);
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
      {groups.slice(0, GROUPS_IN_VIEW)}
      <BelowTheFold>
        {groups.slice(GROUPS_IN_VIEW)}
        <SignOutButton kind="danger" />
      </BelowTheFold>
    </Screen>
  );
}
