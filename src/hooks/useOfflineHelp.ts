import { useDirectory } from './useBranches';
import { usePriceList } from './usePrices';
import { useDesk } from './useSupport';

/**
 * Fetches our branches, phone numbers and prices at start-up and keeps them current, so that Help
 * works offline even if it has never been opened.
 */
export function useOfflineHelp(): void {
  useDirectory();
  useDesk();
  usePriceList();
}
