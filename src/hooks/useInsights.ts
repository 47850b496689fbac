import { useRead } from './useRead';

export const useInsights = () => useRead('getInsights', {});
