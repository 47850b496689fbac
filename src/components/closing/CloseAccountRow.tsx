import { useNavigation } from '@react-navigation/native';
import { closeByLine } from '../../../domain/fees/leaving';
import { useToday } from '../../hooks/useBankTime';
import { useOwnAccount } from '../../hooks/useHome';
import { Row } from '../ui';

/** The way out, and the date that avoids the next fee. It needs an open current account. */
export function CloseAccountRow() {
  const navigation = useNavigation();
  const today = useToday();
  const current = useOwnAccount();
  if (!current || current.account.status === 'closed') return null;
  const { closing } = current.account;
  return (
    <Row
      emblem={{ icon: 'logout', tone: 'grey' }}
      title={closing ? 'Your account is closing' : 'Close your account'}
      subtitle={closing ? 'See what is left to do' : closeByLine(current.leaving, today)}
      onPress={() => navigation.navigate('CloseAccount')}
    />
  );
}
