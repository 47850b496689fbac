import { useNavigation } from '@react-navigation/native';
import type { Account } from '../../../domain/accounts/model';
import { CLOSING_MEANS, STATUS_WORDS } from '../../../domain/accounts/status';
import { closingNoticeText, WAIT_WORDS } from '../../../domain/closing/wording';
import { useToday } from '../../hooks/useBankTime';
import { Button, Callout } from '../ui';

type Shown = Pick<Account, 'id' | 'status' | 'closing' | 'closingNotice'>;

function Closing({ account: { id, closing, closingNotice } }: { account: Shown }) {
  const navigation = useNavigation();
  const today = useToday();
  const text = closing
    ? [CLOSING_MEANS, closing.waitingFor && WAIT_WORDS[closing.waitingFor]]
        .filter(Boolean)
        .join(' ')
    : closingNotice && closingNoticeText(closingNotice, today);
  if (!text) return null;
  return (
    <Callout
      tone="amber"
      icon="logout"
      title={closing ? 'Your account is closing' : 'Your account will close'}
      text={text}
    >
      <Button
        label="See closing"
        kind="outline"
        onPress={() => navigation.navigate('CloseAccount', { accountId: id })}
      />
    </Callout>
  );
}

/** Shows only when the account is frozen, closed or on its way to closing. */
export function AccountStatus({ account }: { account: Shown }) {
  const navigation = useNavigation();
  const { status } = account;
  if (status === 'active') return <Closing account={account} />;
  const { state, meaning } = STATUS_WORDS[status];
  return (
    <Callout tone="amber" icon="lock" title={`Your account is ${state}`} text={meaning}>
      {status === 'frozen' && (
        <Button label="Message us" kind="outline" onPress={() => navigation.navigate('Messages')} />
      )}
    </Callout>
  );
}
