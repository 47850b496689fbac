import type { Place } from '../../../domain/branches/places/names';
import type { Found } from '../../../domain/branches/search';
import { choiceLabel } from '../../../domain/branches/search/explain';
import { Callout, Pill, PillRow, Section } from '../ui';

interface SearchMeaningProps {
  found: Found;
  explanation: string | null;
  onChoose(place: Place): void;
}

/** Says how the search was understood, and offers the other places that it could mean. */
export function SearchMeaning({ found, explanation, onChoose }: SearchMeaningProps) {
  const { choices } = found;
  return (
    <>
      {choices.length > 0 && (
        <Section title="Did you mean">
          <PillRow role="radiogroup" label="Did you mean">
            {choices.map((place, position) => (
              <Pill
                key={position}
                role="radio"
                label={choiceLabel(place, choices)}
                checked={found.place === place}
                onPress={() => onChoose(place)}
              />
            ))}
          </PillRow>
        </Section>
      )}
      {explanation && <Callout alert icon="near-me" text={explanation} />}
    </>
  );
}
