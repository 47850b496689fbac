import { FindBranchRow } from '../../components/branches/FindBranchRow';
import { Deferred, Freshness, PriceListRow, Screen } from '../../components/common';
import { AnswerList } from '../../components/support/AnswerList';
import { ComplaintRows } from '../../components/support/ComplaintRows';
import { MessagesCard } from '../../components/support/MessagesCard';
import { PhoneRows } from '../../components/support/PhoneRows';
import { Rows } from '../../components/ui';
import { useDesk } from '../../hooks/useSupport';
import { useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';

export function HelpScreen() {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const desk = useDesk();
  return (
    <Screen isHelp isTab={isUnlocked} title="Help" onRefresh={desk.retry}>
      <Freshness reading={desk} />
      <Rows>
        <MessagesCard />
        <FindBranchRow />
      </Rows>
      <PhoneRows />
      <Rows>
        {isUnlocked && <ComplaintRows />}
        <PriceListRow />
      </Rows>
      <Deferred>
        <AnswerList />
      </Deferred>
    </Screen>
  );
}
