import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { formatSortCode } from '../../../domain/accounts/model';
import type { ClosingPlan } from '../../../domain/closing/calls';
import { whyTooLate } from '../../../domain/closing/rules';
import { closingNoticeText, waitWords } from '../../../domain/closing/wording';
import { formatPence } from '../../../domain/money/format';
import type { Payee } from '../../../domain/payments/model';
import { AfterClosing } from '../../components/closing/AfterClosing';
import { BeforeItCloses, expectedPence } from '../../components/closing/BeforeItCloses';
import { DestinationSheet } from '../../components/closing/DestinationSheet';
import { KeepAccountButton } from '../../components/closing/KeepAccountButton';
import { Freshness, Loaded, Placeholder, Screen } from '../../components/common';
import { AccountStatus } from '../../components/home/AccountStatus';
import { OnlineAction } from '../../components/payments/OnlineAction';
import {
  Callout,
  Card,
  type Emblem,
  Row,
  Section,
  type Status,
  StatusPill,
  Text,
} from '../../components/ui';
import { useToday } from '../../hooks/useBankTime';
import { useCloseByLine, useClosing } from '../../hooks/useClosing';
import { useHome } from '../../hooks/useHome';
import type { ScreenProps } from '../../types/navigation';

const TITLES = { current: 'Close your account', savings: 'Close your savings' };
const BANK: Emblem = { icon: 'account-balance', tone: 'blue' };

function statusOf(plan: ClosingPlan): Status {
  if (plan.account.closing) return { label: 'Closing', tone: 'amber' };
  const owedPence = Math.max(plan.feeDuePence, -expectedPence(plan));
  return owedPence > 0
    ? { label: `${formatPence(owedPence)} to pay`, tone: 'amber' }
    : { label: 'Nothing to pay', tone: 'green' };
}

function Headline({ plan }: { plan: ClosingPlan }) {
  const today = useToday();
  const { id, closing, closingNotice } = plan.account;
  const closeBy = useCloseByLine(id);
  return (
    <>
      <Card>
        <StatusPill {...statusOf(plan)} />
        <Text variant="subheading">{closing ? waitWords(plan.waitingFor) : closeBy}</Text>
        {closing && (
          <Text variant="small" color="secondary">
            No monthly fee falls due, however long this takes.
          </Text>
        )}
      </Card>
      {!!closing?.rejection && (
        <Callout
          tone="red"
          icon="error-outline"
          title="We couldn't send your balance"
          text={closing.rejection}
        />
      )}
      {closingNotice && (
        <Callout tone="amber" title="Our notice" text={closingNoticeText(closingNotice, today)} />
      )}
    </>
  );
}

function DestinationRow({ payee, onPress }: { payee: Payee | null; onPress?(): void }) {
  const words = payee
    ? {
        title: payee.name,
        subtitle: `${formatSortCode(payee.sortCode ?? '')} · ${payee.accountNumber} · name matches`,
      }
    : { title: 'Choose an account', subtitle: "A UK account in your name or your business's" };
  return <Row {...words} emblem={BANK} singleTap onPress={onPress} />;
}

function Plan({ plan, age }: { plan: ClosingPlan; age: ReactNode }) {
  const navigation = useNavigation();
  const today = useToday();
  const { account, goesToCurrentAccount, waitingFor } = plan;
  const [chosen, setChosen] = useState<Payee | null>(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const payee = account.closing ? plan.payee : chosen;
  const isPayingOut = waitingFor === 'payOut';
  const amountPence = isPayingOut ? plan.payOutPence : expectedPence(plan);
  const needsPayee = amountPence > 0 && !goesToCurrentAccount && !payee;
  const choose = () => setIsChoosing(true);
  const review = (to: Payee | null) =>
    navigation.navigate('ReviewClosing', { accountId: account.id, payee: to });

  function onChosen(to: Payee) {
    setIsChoosing(false);
    if (account.closing) review(to);
    else setChosen(to);
  }

  const footer = account.closing ? (
    !whyTooLate(account, today) && <KeepAccountButton plan={plan} />
  ) : (
    <OnlineAction
      label="Review closing"
      kind="destructive"
      error={null}
      onPress={needsPayee ? choose : () => review(payee)}
    />
  );
  return (
    <Screen title={TITLES[account.kind]} footer={footer}>
      {age}
      <Headline plan={plan} />
      {!isPayingOut && <BeforeItCloses plan={plan} />}
      {amountPence > 0 && (
        <Section title={`Your ${formatPence(amountPence)} goes to`}>
          {goesToCurrentAccount ? (
            <Row emblem={BANK} title="Your Coppice current account" />
          ) : (
            <DestinationRow payee={payee} onPress={isPayingOut ? undefined : choose} />
          )}
        </Section>
      )}
      <Text variant="small" color="secondary">
        You can still sign in afterwards for your statements and messages.
      </Text>
      {isChoosing && (
        <DestinationSheet
          ownNames={plan.ownNames}
          onChosen={onChosen}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Screen>
  );
}

function CloseAccount({ accountId }: { accountId: string }) {
  const reading = useClosing(accountId);
  if (reading.data?.account.status === 'active') {
    return <Plan plan={reading.data} age={<Freshness reading={reading} />} />;
  }
  return (
    <Screen title={TITLES[reading.data?.account.kind ?? 'current']}>
      <Loaded reading={reading} what="what closing involves">
        {({ account }) => (
          <>
            <AccountStatus account={account} />
            {account.status === 'closed' && <AfterClosing />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function CloseAccountScreen({ route }: ScreenProps<'CloseAccount'>) {
  const home = useHome();
  const own = [home.data?.current, home.data?.savings].flatMap(each => each?.account ?? []);
  const first = own.find(({ status }) => status !== 'closed') ?? own[0];
  // Kept, so that the screen doesn't turn to savings when the current account closes.
  const [firstId, setFirstId] = useState(first?.id);
  if (first && !firstId) setFirstId(first.id);

  const accountId = route.params?.accountId ?? firstId;
  if (accountId) return <CloseAccount key={accountId} accountId={accountId} />;
  return (
    <Screen title={TITLES.current}>
      <Loaded reading={home} what="your account">
        {() => (
          <Placeholder
            icon="account-balance"
            title="Nothing to close"
            text="You don't have an account with us yet."
          />
        )}
      </Loaded>
    </Screen>
  );
}
