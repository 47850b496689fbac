import type { ReactNode } from 'react';
import { isActive } from '../../../domain/accounts/status';
import type { CurrentAccount } from '../../../domain/home/calls';
import { useHome } from '../../hooks/useHome';
import { Loaded, Placeholder, Screen } from '../common';
import { AccountStatus } from '../home/AccountStatus';

interface WithActiveAccountProps {
  title: string;
  children(current: CurrentAccount): ReactNode;
}

/** Draws a screen that moves money, or one that says why money can't be moved. */
export function WithActiveAccount({ title, children }: WithActiveAccountProps) {
  const reading = useHome();
  const current = reading.data?.current;
  if (current && isActive(current.account)) return children(current);
  return (
    <Screen title={title}>
      <Loaded reading={reading} what="your account">
        {() =>
          current ? (
            <AccountStatus account={current.account} />
          ) : (
            <Placeholder
              icon="account-balance"
              title="You need a current account"
              text="Payments and cheques go through a Coppice current account."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
