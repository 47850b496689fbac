import { TERMS_TITLES } from '../../../domain/terms/model';
import { NotLoaded, Screen } from '../../components/common';
import { Text } from '../../components/ui';
import { useTermsText } from '../../hooks/useTerms';
import type { ScreenProps } from '../../types/navigation';

const HEADING_MARK = '# ';

const Paragraph = ({ text }: { text: string }) =>
  text.startsWith(HEADING_MARK) ? (
    <Text role="heading" variant="heading" color="title">
      {text.replace(HEADING_MARK, '')}
    </Text>
  ) : (
    <Text selectable>{text}</Text>
  );

export function TermsTextScreen({ route }: ScreenProps<'TermsText'>) {
  const { kind, version } = route.params;
  const reading = useTermsText({ kind, version });
  // A version never changes, so a cached copy is shown without its age.
  const text = reading.data && (reading.data.text ?? "We haven't published this version.");
  return (
    <Screen white title={TERMS_TITLES[kind]}>
      <Text color="secondary">Version {version}</Text>
      {text ? (
        text.split(/\s*\n\s*/).map((paragraph, n) => <Paragraph key={n} text={paragraph} />)
      ) : (
        <NotLoaded reading={reading} what="this document" />
      )}
    </Screen>
  );
}
