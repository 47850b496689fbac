import type { Input } from '../../domain/contract';
import { selectIsUnlocked } from '../store/sessionSlice';
import type { Runtime } from './runtime';

/** Hands an export to the share sheet, unless it is empty. Gives the number of transactions. */
export async function shareExport(
  { call, device, store }: Runtime,
  input: Input<'exportTransactions'>,
): Promise<number> {
  const { fileName, base64, count } = await call('exportTransactions', input);
  // One that arrives after a lock or a sign-out must not be offered to whoever has the phone.
  if (count > 0 && selectIsUnlocked(store.getState()))
    await device.documents.share(await device.documents.save(fileName, base64), fileName);
  return count;
}
