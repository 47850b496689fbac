import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/** True under the lock screen, where screens stay mounted. Modals would show through, so they ask. */
export const useIsCovered = () => useContext(CoveredContext);
