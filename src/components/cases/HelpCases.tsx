import { useNavigation } from '@react-navigation/native';
import { isOpen } from '../../../domain/cases/model';
import { useCases } from '../../hooks/useCases';
import { Row, Rows, Section } from '../ui';
import { CaseRow } from './CaseRow';

const MOST_SHOWN = 3;

/** Help's open cases, and the two ways to open another. */
export function HelpCases() {
  const navigation = useNavigation();
  const { data: cases, error } = useCases();
  // If they couldn't be read, the list is still offered, and says why.
  const mayHaveAny = !!cases?.length || !!error;
  return (
    <Section
      title={mayHaveAny ? 'Your cases' : 'Something wrong?'}
      link={
        mayHaveAny ? { label: 'See all', onPress: () => navigation.navigate('Cases') } : undefined
      }
    >
      <Rows>
        {cases
          ?.filter(isOpen)
          .slice(0, MOST_SHOWN)
          .map(shown => (
            <CaseRow key={shown.id} shown={shown} />
          ))}
        <Row
          emblem={{ icon: 'report-problem', tone: 'orange' }}
          title="Report a problem"
          subtitle="With a payment, fee or charge"
          onPress={() => navigation.navigate('ChoosePayment')}
        />
        <Row
          emblem={{ icon: 'rate-review', tone: 'blue' }}
          title="Make a complaint"
          subtitle="Get a reference and a deadline"
          onPress={() => navigation.navigate('MakeComplaint')}
        />
      </Rows>
    </Section>
  );
}
