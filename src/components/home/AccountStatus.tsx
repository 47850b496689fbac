import { useNavigation } from '@react-navigation/native';
import type { Account } from '../../../domain/accounts/model';
import { STATUS_WORDS } from '../../../domain/accounts/status';
import { Button, Callout } from '../ui';

/** Shows only when the account is frozen or closed. */
export function AccountStatus({ account: { status } }: { account: Account }) {
  const navigation = useNavigation();
  if (status === 'active') return null;
  const { state, meaning } = STATUS_WORDS[status];
  return (
    <Callout tone="amber" icon="lock" title={`Your account is ${state}`} text={meaning}>
      {status === 'frozen' && (
        <Button label="Message us" kind="outline" onPress={() => navigation.navigate('Messages')} />
      )}
    </Callout>
  );
}
