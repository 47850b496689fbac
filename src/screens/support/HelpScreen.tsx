import { FindBranchRow } from '../../components/branches/FindBranchRow';
import { HelpCases } from '../../components/cases/HelpCases';
import { BelowTheFold, Freshness, PriceListRow, Screen } from '../../components/common';
import { AnswerSearch } from '../../components/help/AnswerSearch';
import { MessagesCard } from '../../components/support/MessagesCard';
import { CallUsRow } from '../../components/support/PhoneRows';
import { Row, Rows } from '../../components/ui';
import { usePaymentStop } from '../../hooks/useStops';
import { useDesk } from '../../hooks/useSupport';
import { useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';
import type { ScreenProps } from '../../types/navigation';

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const desk = useDesk();
  const stop = usePaymentStop();
  return (
    <Screen isHelp isTab={isUnlocked} title="Help" onRefresh={desk.retry}>
      <AnswerSearch>
        <Row
          emblem={{ icon: 'gpp-maybe', tone: 'red' }}
          title="Fraud or a lost phone"
          subtitle={stop ? 'Your payments are stopped' : 'Stop payments now, at any hour'}
          onPress={() => navigation.navigate('Fraud')}
        />
        <Freshness reading={desk} />
        <Rows>
          <MessagesCard />
          <FindBranchRow />
          <CallUsRow />
        </Rows>
        {isUnlocked && <HelpCases />}
      </AnswerSearch>
      <BelowTheFold mayBeInView={!isUnlocked}>
        <PriceListRow />
      </BelowTheFold>
    </Screen>
  );
}
