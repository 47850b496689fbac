import { useNavigation } from '@react-navigation/native';
import { useCloseByLine } from '../../hooks/useClosing';
import { useLastHome } from '../../hooks/useHome';
import { Row } from '../ui';

/** The way out of the current account, or else of savings, and the date that avoids the next fee. */
export function CloseAccountRow({ crowded }: { crowded?: boolean }) {
  const navigation = useNavigation();
  const home = useLastHome();
  const account = [home?.current?.account, home?.savings?.account].find(
    each => each && each.status !== 'closed',
  );
  const closeBy = useCloseByLine(account?.id);
  if (!account) return null;
  return (
    <Row
      crowded={crowded}
      emblem={{ icon: 'logout', tone: 'grey' }}
      title={account.closing ? 'Your account is closing' : 'Close your account'}
      subtitle={account.closing ? 'See what is left to do' : closeBy}
      onPress={() => navigation.navigate('CloseAccount', { accountId: account.id })}
    />
  );
}
