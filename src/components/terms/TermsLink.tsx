import { useNavigation } from '@react-navigation/native';
import { NO_TERMS, versionsOf } from '../../../domain/terms/model';
import { useTerms } from '../../hooks/useTerms';
import { Button, Callout } from '../ui';

/** For where an application starts, so that nobody fills in one which can't be taken. */
export function TermsLink() {
  const navigation = useNavigation();
  const editions = useTerms().data?.editions;
  if (editions && !versionsOf(editions)) return <Callout alert tone="amber" text={NO_TERMS} />;
  return (
    <Button kind="link" label="Terms and privacy" onPress={() => navigation.navigate('Terms')} />
  );
}
