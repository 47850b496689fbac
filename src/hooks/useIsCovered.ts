import { createContext, useContext } from 'react';

export const CoveredContext = createContext(false);

/**
 * True under the lock screen and in a tab that isn't showing, where screens stay mounted. Their
 * reads wait then, and a modal must hide, or it would show on top.
 */
export const useIsCovered = () => useContext(CoveredContext);
