import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { PROBLEM_LABELS, problemsWith } from '../../../domain/cases/disputes';
import { formatDayHeading } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { MAX_SEARCH_LENGTH } from '../../../domain/transactions/filter';
import { NotLoaded, PagedList, Placeholder, Screen } from '../../components/common';
import { MessageUsButton } from '../../components/support/MessageUsButton';
import { TransactionRow } from '../../components/transactions/TransactionRow';
import { Row, SearchField } from '../../components/ui';
import { useToday } from '../../hooks/useBankTime';
import { useDebounced } from '../../hooks/useDebounced';
import { useHome } from '../../hooks/useHome';
import { useTransactions } from '../../hooks/useTransactions';
import { useAppSelector } from '../../store';
import { useTheme } from '../../theme';

const NoPayments = () => (
  <Placeholder
    icon="search-off"
    title="No payment or fee here"
    text="If you can't find it, or the problem is with something else, tell us in a message."
  >
    <MessageUsButton />
  </Placeholder>
);

function UnsentReports() {
  const navigation = useNavigation();
  const drafts = useAppSelector(state => state.support.disputeDrafts);
  return drafts.map(({ transactionId, problem }) => (
    <Row
      key={transactionId}
      emblem={{ icon: 'edit-note', tone: 'teal' }}
      title="Carry on with your report"
      subtitle={problem ? `Not sent yet: ${PROBLEM_LABELS[problem]}` : 'Not sent yet'}
      onPress={() => navigation.navigate('ReportProblem', { transactionId })}
    />
  ));
}

const SEARCH_HEIGHT = 56;

/** Memoised, so that a key draws only the search field. */
const Matches = memo(function Matches({
  accountId,
  search,
}: {
  accountId: string;
  search: string;
}) {
  const today = useToday();
  const reading = useTransactions(accountId, { search });
  const data = reading.data?.filter(entry => problemsWith(entry).length > 0);
  return (
    <PagedList
      reading={{ ...reading, data }}
      what="your payments and fees"
      headingOf={({ postedAt }) => formatDayHeading(ukDate(postedAt), today)}
      renderItem={entry => (
        <TransactionRow transaction={entry} aside={entry.reference} opens="ReportProblem" />
      )}
      header={<UnsentReports />}
      otherHeight={SEARCH_HEIGHT}
      empty={<NoPayments />}
    />
  );
});

function PaymentsOut({ accountId }: { accountId: string }) {
  const { tw } = useTheme();
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  return (
    <>
      <View style={tw`px-4 py-1`}>
        <SearchField
          label="Search payments and fees"
          placeholder="Name or amount"
          maxLength={MAX_SEARCH_LENGTH}
          value={typed}
          onChange={setTyped}
        />
      </View>
      <Matches accountId={accountId} search={search} />
    </>
  );
}

/** Where Help leads to report a problem. */
export function ChoosePaymentScreen() {
  const home = useHome();
  const account = (home.data?.current ?? home.data?.savings)?.account;
  return (
    <Screen isHelp title="Which payment or fee?" scrolls={!account}>
      {account && <PaymentsOut accountId={account.id} />}
      {!account && (home.data ? <NoPayments /> : <NotLoaded reading={home} what="your account" />)}
    </Screen>
  );
}
