import { useNavigation } from '@react-navigation/native';
import { type Acceptance, TERMS_TITLES, type TermsEdition } from '../../../domain/terms/model';
import { formatDate } from '../../../domain/time/format';
import { ukDate } from '../../../domain/time/ukTime';
import { Row } from '../ui';

export function TermsRow({ terms }: { terms: TermsEdition | Acceptance }) {
  const navigation = useNavigation();
  const { kind, version } = terms;
  const when =
    'acceptedAt' in terms
      ? `accepted ${formatDate(ukDate(terms.acceptedAt))}`
      : formatDate(terms.publishedOn);
  return (
    <Row
      emblem={{ icon: 'description', tone: 'blue' }}
      title={TERMS_TITLES[kind]}
      subtitle={`Version ${version} · ${when}`}
      onPress={() => navigation.navigate('TermsText', { kind, version })}
    />
  );
}
