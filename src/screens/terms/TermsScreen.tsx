import { Loaded, NotLoaded, Placeholder, Screen } from '../../components/common';
import { TermsRow } from '../../components/terms/TermsRow';
import { Rows, Section } from '../../components/ui';
import { useAcceptedTerms, useTerms } from '../../hooks/useTerms';
import { useAppSelector } from '../../store';
import { selectIsUnlocked } from '../../store/sessionSlice';

function AcceptedTerms() {
  const reading = useAcceptedTerms();
  if (!reading.data) return <NotLoaded reading={reading} what="the terms that you accepted" />;
  if (reading.data.accepted.length === 0) return null;
  return (
    <Section title="When you applied">
      <Rows>
        {reading.data.accepted.map(each => (
          <TermsRow key={`${each.kind} ${each.version}`} terms={each} />
        ))}
      </Rows>
    </Section>
  );
}

export function TermsScreen() {
  const reading = useTerms();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  return (
    <Screen title="Terms and privacy" onRefresh={reading.retry}>
      <Loaded reading={reading} what="our terms">
        {({ editions }) =>
          editions.length === 0 ? (
            <Placeholder
              icon="description"
              title="Not in the app yet"
              text="Ask us for a copy through Help."
            />
          ) : (
            <>
              <Section title="Latest versions">
                <Rows>
                  {editions.map(edition => (
                    <TermsRow key={edition.kind} terms={edition} />
                  ))}
                </Rows>
              </Section>
              {isUnlocked && <AcceptedTerms />}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
