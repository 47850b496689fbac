import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/**
 * True under the lock screen, where screens stay mounted. A modal must hide then, or it would show
 * on top.
 */
export const useIsCovered = () => useContext(CoveredContext);
