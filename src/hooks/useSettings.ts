import type { Preferences } from '../../domain/people/preferences';
import { savePreference } from '../services/settingsService';
import { changePassword } from '../services/signInService';
import { useAppSelector } from '../store';
import { useAction, useCall } from './useAction';
import { useRead } from './useRead';

export const useProfile = () => useRead('getProfile', {}, { transient: true });
export const useDevices = () => useRead('listDevices', {}, { transient: true, neverFresh: true });
export const useChangePassword = () => useAction(changePassword, ['profile']);
export const useRemoveDevice = () => useCall('removeDevice', ['profile']);
export const useChangeBusinessDetails = () => useCall('changeBusinessDetails', ['profile']);

/** One switch. It moves at once, and moves back if the save fails. */
export function usePreference(name: keyof Preferences) {
  const saved = useAppSelector(state => state.preferences[name]);
  const save = useAction(savePreference);
  const isOn = save.isPending ? save.variables.isOn : saved;
  return { isOn, error: save.error, toggle: () => save.mutate({ name, isOn: !isOn }) };
}
