import { useRead } from './useRead';

export const useHome = () => useRead('getHome', {});
