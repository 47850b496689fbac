import { useNavigation } from '@react-navigation/native';
import { caseTopic } from '../../../domain/cases/wording';
import { useCases } from '../../hooks/useCases';
import { Row } from '../ui';
import { CaseRow } from './CaseRow';

/** The way to report a payment or fee, under any recent cases about it. */
export function DisputeRows({ transactionId }: { transactionId: string }) {
  const navigation = useNavigation();
  const disputes = useCases().data?.filter(
    each => each.kind === 'dispute' && each.entry.id === transactionId,
  );
  return (
    <>
      {disputes?.map(shown => (
        <CaseRow key={shown.id} shown={shown} title={caseTopic(shown)} />
      ))}
      <Row
        emblem={{ icon: 'report-problem', tone: 'orange' }}
        title="Report a problem"
        onPress={() => navigation.navigate('ReportProblem', { transactionId })}
      />
    </>
  );
}
