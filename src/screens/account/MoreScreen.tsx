import { View } from 'react-native';
import { formatSortCode } from '../../../domain/accounts/model';
import { Deferred, Screen } from '../../components/common';
import { MenuTiles } from '../../components/more/MenuTiles';
import { SignOutButton } from '../../components/signIn/SignOutButton';
import { Avatar, Card, Section, Text } from '../../components/ui';
import { moreMenu } from '../../constants/menu';
import { useHome } from '../../hooks/useAccount';
import { useTheme } from '../../theme';

export function MoreScreen() {
  const { tw } = useTheme();
  const home = useHome().data;
  const account = home?.current?.account;
  const [first, ...later] = moreMenu(account !== undefined).map(({ title, destinations }) => (
    <Section key={title} title={title}>
      <MenuTiles destinations={destinations} />
    </Section>
  ));
  return (
    <Screen isTab title="More">
      {!!home?.businessName && (
        <Card classes="flex-row items-center gap-3">
          <Avatar name={home.businessName} />
          <View style={tw`flex-1`}>
            <Text variant="strong">{home.businessName}</Text>
            {account && (
              <Text variant="small" color="secondary" selectable>
                {`Sort code ${formatSortCode(account.sortCode)}\nAccount number ${account.accountNumber}`}
              </Text>
            )}
          </View>
        </Card>
      )}
      {first}
      <Deferred>
        {later}
        <SignOutButton kind="danger" />
      </Deferred>
    </Screen>
  );
}
