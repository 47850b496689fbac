import noop from 'lodash-es/noop';
import { useDevice } from '../../hooks/useRuntime';
import type { LocationFailure } from '../../types/device';
import { Button, Callout } from '../ui';

const WORDS = {
  refused: {
    title: "Coppice can't use your location",
    text: "Allow it in your phone's settings, or type a town or postcode. Your location stays on your phone.",
  },
  noFix: {
    title: "We couldn't find where you are",
    text: 'Check that location is switched on and tap Near me again, or type a town or postcode.',
  },
};

export function LocationProblem({ failure }: { failure: LocationFailure }) {
  const { links } = useDevice();
  return (
    <Callout alert tone="amber" icon="location-off" {...WORDS[failure]}>
      {failure === 'refused' && (
        <Button label="Open settings" kind="outline" onPress={() => links.settings().catch(noop)} />
      )}
    </Callout>
  );
}
