import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { beginEnrolment, finishEnrolment, turnOffBiometrics } from '../services/biometricService';
import { useAppSelector } from '../store';
import { useAction } from './useAction';
import { useDevice } from './useRuntime';

/** The phone's name for its biometrics while they are on for this session, or else null. */
export const useBiometricsLabel = (): string | null =>
  useAppSelector(state => state.biometrics.label);

/**
 * The name of the phone's biometrics, whether or not they are on. Null if it has none, and
 * undefined while asking.
 */
export function useSensorLabel(): string | null | undefined {
  const { biometrics } = useDevice();
  const [label, setLabel] = useState<string | null>();

  useEffect(() => {
    const ask = () => biometrics.label().then(setLabel, () => setLabel(null));
    ask();
    const returning = AppState.addEventListener('change', ask);
    return () => returning.remove();
  }, [biometrics]);

  return label;
}

/** Goes on to the code screen, if the bank needs a code. */
export function useTurnOnBiometrics() {
  const navigation = useNavigation();
  return useAction(async (runtime, label: string) => {
    const enrolment = await beginEnrolment(runtime, label);
    if (enrolment) navigation.navigate('BiometricsCode', enrolment);
  });
}

export const useFinishEnrolment = () => useAction(finishEnrolment, ['profile']);
export const useTurnOffBiometrics = () => useAction(turnOffBiometrics, ['profile']);
