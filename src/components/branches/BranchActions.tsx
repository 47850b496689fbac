import { useState } from 'react';
import type { Branch } from '../../../domain/branches/model';
import { formatAddress } from '../../../domain/branches/wording';
import { withoutExtension } from '../../../domain/people/phoneNumbers';
import { useDevice } from '../../hooks/useRuntime';
import { Button, ButtonPair, Callout } from '../ui';

/** A full address leads to the door. A file's coordinates are often only its postcode's. */
const destinationOf = (branch: Branch) =>
  branch.point && !(branch.address && branch.postcode)
    ? branch.point.join()
    : formatAddress(branch);

export function BranchActions({ branch }: { branch: Branch }) {
  const { links } = useDevice();
  const [problem, setProblem] = useState<string | null>(null);
  const number = withoutExtension(branch.phone ?? '').replaceAll(' ', '');
  const destination = destinationOf(branch);

  function handOver(opening: Promise<void>, ifItFails: string) {
    setProblem(null);
    opening.catch(() => setProblem(ifItFails));
  }

  return (
    <>
      {problem && <Callout alert tone="red" icon="error-outline" text={problem} />}
      <ButtonPair>
        <Button
          label="Call"
          kind="outline"
          disabled={!number}
          onPress={() =>
            handOver(links.call(number), `We couldn't start the call. Dial ${branch.phone}.`)
          }
        />
        <Button
          label="Get directions"
          disabled={!destination}
          onPress={() =>
            handOver(
              links.directions(destination),
              `We couldn't open a maps app. Look up ${destination}.`,
            )
          }
        />
      </ButtonPair>
    </>
  );
}
