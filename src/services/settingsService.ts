import type { Preferences } from '../../domain/people/preferences';
import { preferencesSeen } from '../store/preferencesSlice';
import { selectUserId } from '../store/sessionSlice';
import type { Runtime } from './runtime';

export async function savePreference(
  { backend, store }: Runtime,
  { name, isOn }: { name: keyof Preferences; isOn: boolean },
) {
  const userId = selectUserId(store.getState());
  if (!userId) return;
  await backend.savePreferences(userId, { [name]: isOn });
  store.dispatch(preferencesSeen({ [name]: isOn }));
}
