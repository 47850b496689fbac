import isEqual from 'lodash-es/isEqual';
import isMatch from 'lodash-es/isMatch';
import { useEffect, useRef } from 'react';
import * as v from 'valibot';
import { type Answers, personForm } from '../../domain/applications/answers';
import { useCall } from './useAction';
import { useDetailsOnFile } from './useApplications';
import { useToday } from './useBankTime';

/**
 * Tells the bank of a corrected name, date of birth or e-mail address. Give it the answers while those
 * are on screen, and null otherwise. It sends them when asked, and when they leave the screen edited.
 */
export function useCorrection(answers: Answers | null) {
  const typed = v.safeParse(personForm(useToday()), answers);
  const onFile = useDetailsOnFile().data?.person;
  const { mutate, mutateAsync, isSuccess, variables } = useCall('correctDetails', ['profile']);
  const held = isSuccess ? variables : onFile;
  const correction = typed.success && !isMatch(held ?? {}, typed.output) ? typed.output : null;
  const unsent = useRef(correction);
  const isShown = answers !== null;

  useEffect(() => {
    unsent.current = correction;
  });

  useEffect(() => {
    if (!isShown) return;
    // Until the details on file have loaded, even untouched answers count as a correction.
    const untouched = unsent.current;
    return () => {
      if (unsent.current && !isEqual(unsent.current, untouched)) mutate(unsent.current);
    };
  }, [isShown, mutate]);

  return async function send() {
    if (correction) await mutateAsync(correction);
    unsent.current = null;
  };
}
