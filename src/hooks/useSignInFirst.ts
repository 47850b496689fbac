import { StackActions, useNavigation } from '@react-navigation/native';
import lowerFirst from 'lodash-es/lowerFirst';
import { useEffect } from 'react';
import type { Home } from '../../domain/home/calls';
import { type Instant, MINUTE } from '../../domain/time/clock';
import { useAppSelector } from '../store';
import { selectIsLocked } from '../store/sessionSlice';
import { useLastHome } from './useHome';

/** After this long, signing in is no longer part of the same errand. */
const REMEMBERED_FOR = 10 * MINUTE;

/** What a customer can do depends on their accounts, so an errand is given Home. */
type Errand = (home: Home) => void;

let waiting: { errand: Errand; until: Instant } | undefined;

/** For Help, which anyone can read: leads the reader to sign in or unlock, then carries on. */
export function useSignInFirst() {
  const navigation = useNavigation();
  const isLocked = useAppSelector(selectIsLocked);
  return {
    /** "Sign in to message us" */
    labelFor: (label: string) => `${isLocked ? 'Unlock' : 'Sign in'} to ${lowerFirst(label)}`,
    signIn(errand?: Errand) {
      waiting = errand && { errand, until: Date.now() + REMEMBERED_FOR };
      // Help is closed first. Its routes also exist after sign-in, so they would stay in place of Home.
      navigation.dispatch(StackActions.popToTop());
      if (!isLocked) navigation.navigate('SignIn');
    },
  };
}

/** Runs the errand that `useSignInFirst` put off, once the customer is in. */
export function useResumeErrand(): void {
  const home = useLastHome();
  useEffect(() => {
    if (!home) return;
    if (waiting && Date.now() < waiting.until) waiting.errand(home);
    waiting = undefined;
  }, [home]);
}
